import { useMutation } from '@tanstack/react-query'
import CreditCard from 'lucide-react-native/icons/credit-card'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStorefront } from '../../billing/StorefrontProvider'
import { useAccount } from '../../data/libraryQueries'
import { Notice } from '../../ui/Notice'

/** Shown on every plan, because a store can resume a paused subscription. */
export function BillingNotice(): ReactElement {
  const { t } = useTranslation()
  const subscription = useAccount().data?.subscription
  const purchases = useStorefront()?.purchases
  const management = useMutation({
    mutationFn: async (productId: string) => purchases?.openSubscriptionSettings(productId),
  })
  const action =
    subscription && subscription.store === purchases?.store
      ? {
          label: t('accountDeletion.manageSubscription'),
          onPress: () => management.mutate(subscription.productId),
        }
      : undefined
  return (
    <Notice
      variant="warning"
      icon={CreditCard}
      title={t('accountDeletion.billingTitle')}
      message={t('accountDeletion.billingMessage')}
      action={action}
    />
  )
}
