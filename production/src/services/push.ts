import type { PushSender } from '@memory-companion/server/interfaces/pushSender'
import { z } from 'zod'
import { createOptionalGroupSchema, secureUrlSchema } from '../settings/settingSchemas'

export const pushSettingsSchema = createOptionalGroupSchema(
  z.object({
    PUSH_PROVIDER: z.enum(['expo']),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    EXPO_PUSH_ORIGIN: secureUrlSchema.transform((url) => new URL(url).origin).optional(),
  }),
)

export async function createPushSender(
  settings: z.infer<typeof pushSettingsSchema>,
): Promise<PushSender | null> {
  if (!settings) return null
  const { createExpoPushSender } = await import('@memory-companion/adapters/push/expoPushSender')
  return createExpoPushSender({
    accessToken: settings.EXPO_ACCESS_TOKEN,
    origin: settings.EXPO_PUSH_ORIGIN,
  })
}
