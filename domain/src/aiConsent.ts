import { z } from 'zod'
import { createRequiredTextSchema } from './fieldSchemas'

const MAX_PROVIDER_NAME_LENGTH = 300

export const aiConsentSchema = z.object({
  providerName: createRequiredTextSchema(MAX_PROVIDER_NAME_LENGTH).describe(
    'The `externalAiName` that the user was shown',
  ),
  isGranted: z.boolean(),
})
export type AiConsent = z.infer<typeof aiConsentSchema>

interface ConsentInputs {
  externalAiName: string | null
  aiConsent: AiConsent | null
}

export type AiConsentStatus = 'notRequired' | 'undetermined' | 'granted' | 'declined'

/** An answer applies only to the provider that it names, so a new provider needs a new answer. */
export function getAiConsentStatus({ externalAiName, aiConsent }: ConsentInputs): AiConsentStatus {
  if (externalAiName === null) return 'notRequired'
  if (aiConsent?.providerName !== externalAiName.trim()) return 'undetermined'
  return aiConsent.isGranted ? 'granted' : 'declined'
}

/** True if the account's data may be sent to the provider. */
export function canUseAi(account: ConsentInputs): boolean {
  const status = getAiConsentStatus(account)
  return status === 'notRequired' || status === 'granted'
}
