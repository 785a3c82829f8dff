import { getAiConsentStatus, type AiConsentStatus } from '@memory-companion/domain/aiConsent'
import { useAccount } from '../data/libraryQueries'

/** Returns null before the first pull, and if the provider is not external. */
export function useAiConsent(): { providerName: string; status: AiConsentStatus } | null {
  const account = useAccount().data
  if (!account?.externalAiName) return null
  return { providerName: account.externalAiName, status: getAiConsentStatus(account) }
}
