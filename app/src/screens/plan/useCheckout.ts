import type { PurchaseOutcome } from '@memory-companion/client/billing/purchaseManager'
import type { Offer } from '@memory-companion/client/billing/purchases'
import { AppError } from '@memory-companion/domain/appError'
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Storefront } from '../../billing/StorefrontProvider'
import { useIsOnline } from '../../data/libraryQueries'
import { showToast } from '../../ui/toast'

export interface Checkout {
  offers: UseQueryResult<Offer[]>
  selectedOffer: Offer | undefined
  outcome: PurchaseOutcome | undefined
  purchaseError: Error | null
  isPurchasing: boolean
  isRestoring: boolean
  /** False while a checkout runs, or while the server could not verify one. */
  isReady: boolean
  selectOffer: (offerId: string) => void
  purchaseOffer: (offer: Offer) => void
  restorePurchases: () => void
}

export function useCheckout(
  { billing, purchases, manager }: Storefront,
  canUpgrade: boolean,
): Checkout {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const [selectedOfferId, setSelectedOfferId] = useState<string>()
  const productIds = billing.productIds[purchases.store]

  const offers = useQuery({
    queryKey: ['offers', productIds],
    async queryFn() {
      const storeOffers = await purchases.listOffers(productIds)
      if (storeOffers.length > 0) return storeOffers
      throw new AppError('store_unavailable', `The store sells none of ${productIds.join()}`)
    },
    enabled: canUpgrade,
  })
  const purchase = useMutation({
    mutationFn: (offer: Offer) => manager.purchaseOffer(offer),
    meta: { showsErrorInline: true },
  })
  const restoration = useMutation({
    mutationFn: () => manager.restorePurchases(),
    onSuccess(outcome) {
      if (outcome === 'upgraded') showToast(t('plan.restored'))
      if (outcome === 'nothingToRestore') showToast(t('plan.nothingToRestore'))
    },
  })

  return {
    offers,
    selectedOffer: offers.data?.find(({ id }) => id === selectedOfferId) ?? offers.data?.[0],
    outcome: purchase.data,
    purchaseError: purchase.error,
    isPurchasing: purchase.isPending,
    isRestoring: restoration.isPending,
    isReady: isOnline && !purchase.isPending && !restoration.isPending,
    selectOffer: setSelectedOfferId,
    purchaseOffer: purchase.mutate,
    restorePurchases: () => restoration.mutate(),
  }
}
