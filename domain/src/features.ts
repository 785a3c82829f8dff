import { z } from 'zod'

/** The server's optional services. The defaults let an app read an older server's response. */
export const featuresSchema = z.object({
  appleSignIn: z.boolean().default(false),
  googleSignIn: z
    .object({ webClientId: z.string().describe('The audience that the app requests') })
    .nullable()
    .default(null),
})
export type Features = z.infer<typeof featuresSchema>

export const NO_FEATURES: Features = featuresSchema.parse({})
