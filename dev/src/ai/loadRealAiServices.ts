import {
  aiSettingsSchema,
  createAiProvider,
  createEmbeddingProvider,
} from '@memory-companion/production/services/ai'
import { parseSettingGroups } from '@memory-companion/production/settings/parseSettingGroups'
import type { Services } from '@memory-companion/server/services'
import { loadSettings } from '../startup/settings'
import { SetupError } from '../startup/setupError'

/** Creates the providers from the production `AI_*` settings, unless AI_PROVIDER is `fake`. */
export async function loadRealAiServices(): Promise<Partial<Pick<Services, 'ai' | 'embeddings'>>> {
  if (loadSettings().AI_PROVIDER === 'fake') return {}
  try {
    const settings = parseSettingGroups({ ai: aiSettingsSchema }, process.env).ai
    return {
      ai: await createAiProvider(settings),
      embeddings: await createEmbeddingProvider(settings),
    }
  } catch (cause) {
    throw new SetupError((cause as Error).message, { cause })
  }
}
