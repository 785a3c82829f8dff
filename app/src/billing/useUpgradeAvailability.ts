import { useDevice } from '../data/contexts'
import { useAccount } from '../data/libraryQueries'
import { useFeatures } from '../data/useFeatures'
import { useStorefront } from './StorefrontProvider'

/** Returns where the user can upgrade. `none`: the plan is already paid, or is not on sale. */
export function useUpgradeAvailability(): 'thisDevice' | 'phoneApp' | 'none' {
  const { purchases } = useDevice()
  const { billing } = useFeatures()
  const storefront = useStorefront()
  const isPaid = useAccount().data?.plan === 'paid'
  if (isPaid || !billing) return 'none'
  if (!purchases) return 'phoneApp'
  return storefront ? 'thisDevice' : 'none'
}
