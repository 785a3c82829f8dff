import type { Offer } from '@memory-companion/client/billing/purchases'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CheckIndicator } from '../../ui/CheckIndicator'
import { LoadingState } from '../../ui/LoadingState'
import { Notice } from '../../ui/Notice'
import { Text } from '../../ui/Text'
import { createStyleHook, radii, spacing } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'
import type { Checkout } from './useCheckout'

export function OfferList({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { offers, selectedOffer, selectOffer } = checkout
  if (offers.isError) {
    return (
      <Notice
        variant="warning"
        icon={CircleAlert}
        title={t('plan.pricesUnavailable')}
        action={{ label: t('common.retry'), onPress: () => void offers.refetch() }}
      />
    )
  }
  if (!offers.data) return <LoadingState />
  return (
    <View role="radiogroup" aria-label={t('plan.billingPeriod')} style={styles.list}>
      {offers.data.map((offer) => (
        <OfferRow
          key={offer.id}
          offer={offer}
          isSelected={offer === selectedOffer}
          onPress={() => selectOffer(offer.id)}
        />
      ))}
    </View>
  )
}

interface OfferRowProps {
  offer: Offer
  isSelected: boolean
  onPress: () => void
}

function OfferRow({ offer: { period, price }, isSelected, onPress }: OfferRowProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.row, isSelected && styles.selectedRow]}
      onPress={onPress}
    >
      <CheckIndicator isChecked={isSelected} />
      <Text style={styles.period}>{t(`plan.period.${period.unit}`, { count: period.count })}</Text>
      <Text variant="title">{price}</Text>
    </Touchable>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { gap: spacing.sm, marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  selectedRow: { backgroundColor: colors.softAccent, borderColor: colors.accent },
  period: { flex: 1 },
}))
