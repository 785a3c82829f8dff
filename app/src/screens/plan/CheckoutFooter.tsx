import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '../../data/libraryQueries'
import { getErrorMessage } from '../../locales/getErrorMessage'
import { Button } from '../../ui/Button'
import { ErrorText } from '../../ui/ErrorText'
import { Notice } from '../../ui/Notice'
import { ScreenFooter } from '../../ui/ScreenFooter'
import { Text } from '../../ui/Text'
import type { Checkout } from './useCheckout'

export function CheckoutFooter({ checkout }: { checkout: Checkout }): ReactElement | null {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { selectedOffer, outcome, purchaseError } = checkout

  if (outcome === 'pending' || outcome === 'unverified') {
    return (
      <ScreenFooter>
        <View role="alert" aria-live="polite">
          <Notice
            icon={Hourglass}
            title={t(`plan.${outcome}Title`)}
            message={t(`plan.${outcome}Message`)}
          />
        </View>
      </ScreenFooter>
    )
  }
  if (!selectedOffer) return null
  const { price, period } = selectedOffer
  const periodLabel = t(`plan.period.${period.unit}`, { count: period.count })
  return (
    <ScreenFooter>
      <ErrorText message={purchaseError && getErrorMessage(purchaseError)} />
      <Button
        label={t('plan.subscribe')}
        isLoading={checkout.isPurchasing}
        disabled={!checkout.isReady}
        onPress={() => checkout.purchaseOffer(selectedOffer)}
      />
      <Text variant="footnote" color="muted" style={styles.terms}>
        {isOnline ? t('plan.renewalTerms', { period: periodLabel, price }) : t('plan.offline')}
      </Text>
    </ScreenFooter>
  )
}

const styles = StyleSheet.create({ terms: { textAlign: 'center' } })
