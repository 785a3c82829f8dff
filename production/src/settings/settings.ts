import type { z } from 'zod'
import { aiSettingsSchema } from '../services/ai'
import { appStoreSettingsSchema, googlePlaySettingsSchema } from '../services/billing'
import { mailSettingsSchema } from '../services/mail'
import { mediaSettingsSchema } from '../services/media'
import { monitoringSettingsSchema } from '../services/monitoring'
import { pushSettingsSchema } from '../services/push'
import { appleSignInSettingsSchema, googleSignInSettingsSchema } from '../services/signIn'
import { androidLinkSettingsSchema, iosLinkSettingsSchema } from './appLinkSettings'
import { coreSettingsSchema } from './coreSettings'
import { parseSettingGroups, type Environment } from './parseSettingGroups'
import { planLimitSettingsSchema } from './planLimitSettings'
import { processSettingsSchema } from './processSettings'

/** Each schema receives the whole environment, and its keys are variable names. */
const SETTING_GROUPS = {
  core: coreSettingsSchema,
  process: processSettingsSchema,
  planLimits: planLimitSettingsSchema,
  media: mediaSettingsSchema,
  mail: mailSettingsSchema,
  ai: aiSettingsSchema,
  push: pushSettingsSchema,
  appleSignIn: appleSignInSettingsSchema,
  googleSignIn: googleSignInSettingsSchema,
  appStore: appStoreSettingsSchema,
  googlePlay: googlePlaySettingsSchema,
  iosLinks: iosLinkSettingsSchema,
  androidLinks: androidLinkSettingsSchema,
  monitoring: monitoringSettingsSchema,
}

export type Settings = z.output<z.ZodObject<typeof SETTING_GROUPS>>

export function parseSettings(environment: Environment): Settings {
  return parseSettingGroups(SETTING_GROUPS, environment)
}
