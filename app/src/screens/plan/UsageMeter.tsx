import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from '../../ui/ProgressBar'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/theme'

interface UsageMeterProps {
  label: string
  usedCount: number
  /** Null means unlimited, which has no bar. */
  limit: number | null
}

export function UsageMeter({ label, usedCount, limit }: UsageMeterProps): ReactElement {
  const { t } = useTranslation()
  const isFull = limit !== null && usedCount >= limit
  return (
    <View accessible style={styles.meter}>
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text variant="label" color={isFull ? 'danger' : 'muted'}>
          {limit === null
            ? t('plan.unlimitedUsage', { usedCount })
            : t('plan.usage', { usedCount, limit })}
        </Text>
      </View>
      {limit !== null && (
        <ProgressBar
          label={label}
          value={Math.min(usedCount, limit)}
          max={limit}
          color={isFull ? 'danger' : 'accent'}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
})
