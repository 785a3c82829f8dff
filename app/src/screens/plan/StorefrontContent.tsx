import type { Account } from '@memory-companion/domain/account'
import { useMutation } from '@tanstack/react-query'
import CreditCard from 'lucide-react-native/icons/credit-card'
import ExternalLink from 'lucide-react-native/icons/external-link'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import type { Storefront } from '../../billing/StorefrontProvider'
import { Card } from '../../ui/Card'
import { Icon } from '../../ui/Icon'
import { ListRow } from '../../ui/ListRow'
import { ScreenBody } from '../../ui/ScreenBody'
import { useTheme } from '../../ui/theme'
import { CheckoutFooter } from './CheckoutFooter'
import { CurrentPlan } from './CurrentPlan'
import { LegalLinks } from './LegalLinks'
import { OfferList } from './OfferList'
import { PaidPlanBenefits } from './PaidPlanBenefits'
import { useCheckout } from './useCheckout'

interface StorefrontContentProps {
  account: Account
  storefront: Storefront
}

/** The plan screen's body and footer on a device that has a store. */
export function StorefrontContent({ account, storefront }: StorefrontContentProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { billing, purchases } = storefront
  const { plan, subscription } = account
  const canManage = subscription?.store === purchases.store
  // A subscription in billing retry needs a new payment method, not a second purchase.
  const canUpgrade = plan === 'free' && !canManage
  const checkout = useCheckout(storefront, canUpgrade)
  const management = useMutation({
    mutationFn: (productId: string) => purchases.openSubscriptionSettings(productId),
  })

  return (
    <>
      <ScreenBody>
        <CurrentPlan account={account} />
        {canUpgrade && <PaidPlanBenefits limits={billing.paidLimits} />}
        {canUpgrade && <OfferList checkout={checkout} />}
        <Card>
          {canManage && (
            <ListRow
              icon={CreditCard}
              label={t('plan.manage')}
              trailing={<Icon icon={ExternalLink} color="muted" />}
              onPress={() => management.mutate(subscription.productId)}
            />
          )}
          <ListRow
            icon={RotateCcw}
            label={t('plan.restore')}
            trailing={
              checkout.isRestoring && <ActivityIndicator aria-hidden color={colors.muted} />
            }
            disabled={!checkout.isReady}
            onPress={checkout.restorePurchases}
          />
        </Card>
        <LegalLinks billing={billing} />
      </ScreenBody>
      {canUpgrade && <CheckoutFooter checkout={checkout} />}
    </>
  )
}
