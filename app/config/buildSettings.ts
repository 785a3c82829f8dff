import { z } from 'zod'

const buildSettingsSchema = z.object({
  APPLICATION_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'Expected an identifier such as com.example.app')
    .default('com.memorycompanion.app'),
  APPLE_TEAM_ID: z.string().optional(),
  EAS_PROJECT_ID: z.guid().optional(),
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https?$/ }).optional(),
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: z.string().endsWith('.apps.googleusercontent.com').optional(),
  GOOGLE_SERVICES_JSON: z.string().optional(),
})

export type BuildSettings = z.infer<typeof buildSettingsSchema>

/** An empty variable counts as unset. Throws an error that names each invalid variable. */
export function parseBuildSettings(environment: Record<string, unknown>): BuildSettings {
  const entries = Object.entries(environment).filter(([, value]) => value !== '')
  const result = buildSettingsSchema.safeParse(Object.fromEntries(entries))
  if (!result.success) throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`)
  return result.data
}
