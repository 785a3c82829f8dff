import { aiSettingsSchema, createAiProvider } from '@memory-companion/production/services/ai'
import { parseSettingGroups } from '@memory-companion/production/settings/parseSettingGroups'
import type { AiProvider } from '@memory-companion/server/interfaces/aiProvider'
import { loadSettings } from '../startup/settings'
import { SetupError } from '../startup/setupError'

/** Creates the provider from the production `AI_*` settings, unless AI_PROVIDER is `fake`. */
export async function loadRealAiProvider(): Promise<AiProvider | undefined> {
  if (loadSettings().AI_PROVIDER === 'fake') return undefined
  try {
    return await createAiProvider(parseSettingGroups({ ai: aiSettingsSchema }, process.env).ai)
  } catch (cause) {
    throw new SetupError((cause as Error).message, { cause })
  }
}
