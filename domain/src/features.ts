import { z } from 'zod'
import { planLimitsSchema } from './account'
import { storeNameSchema } from './subscription'

const billingFeatureSchema = z.object({
  productIds: z
    .record(storeNameSchema, z.array(z.string()))
    .describe('Empty for a store that is not configured'),
  paidLimits: planLimitsSchema,
  termsUrl: z.string(),
  privacyPolicyUrl: z.string(),
})
export type BillingFeature = z.infer<typeof billingFeatureSchema>

/** The server's optional services. The defaults let an app read an older server's response. */
export const featuresSchema = z.object({
  push: z.boolean().default(false),
  appleSignIn: z.boolean().default(false),
  googleSignIn: z
    .object({ webClientId: z.string().describe('The audience that the app requests') })
    .nullable()
    .default(null),
  billing: billingFeatureSchema.nullable().default(null),
})
export type Features = z.infer<typeof featuresSchema>

export const NO_FEATURES: Features = featuresSchema.parse({})
