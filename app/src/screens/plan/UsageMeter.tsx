import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '../../ui/Text'
import { createStyleHook, radii, spacing } from '../../ui/theme'

interface UsageMeterProps {
  label: string
  usedCount: number
  /** Null means unlimited, which has no bar. */
  limit: number | null
}

export function UsageMeter({ label, usedCount, limit }: UsageMeterProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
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
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              isFull ? styles.fullBar : { width: `${(100 * usedCount) / limit}%` },
            ]}
          />
        </View>
      )}
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  meter: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  track: { borderRadius: radii.pill, backgroundColor: colors.line, overflow: 'hidden' },
  bar: { height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.accent },
  fullBar: { backgroundColor: colors.danger },
}))
