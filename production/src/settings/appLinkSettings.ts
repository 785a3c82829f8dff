import { z } from 'zod'
import { commaSeparatedListSchema, createOptionalGroupSchema } from './settingSchemas'

const fingerprintSchema = z
  .string('Expected SHA-256 fingerprints: 32 hexadecimal bytes joined by colons')
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/)

export const iosLinkSettingsSchema = z.object({
  APP_LINK_IOS_APP_ID: z
    .string('Expected TEAM_ID.BUNDLE_ID, such as A1B2C3D4E5.com.example.app')
    .regex(/^[A-Z\d]{10}(\.[\w-]+){2,}$/)
    .optional(),
})

export const androidLinkSettingsSchema = createOptionalGroupSchema(
  z.object({
    APP_LINK_ANDROID_PACKAGE: z
      .string('Expected a package name, such as com.example.app')
      .regex(/^\w+(\.\w+)+$/),
    APP_LINK_ANDROID_FINGERPRINTS: commaSeparatedListSchema.pipe(z.array(fingerprintSchema).min(1)),
  }),
).transform(
  (settings) =>
    settings && {
      packageName: settings.APP_LINK_ANDROID_PACKAGE,
      certificateFingerprints: settings.APP_LINK_ANDROID_FINGERPRINTS,
    },
)
