import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createStyleHook, radii, spacing, useTheme, type ColorName } from './theme'

interface ProgressBarProps {
  label: string
  value: number
  max: number
  color?: ColorName
}

export function ProgressBar({
  label,
  value,
  max,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const percentage = max > 0 ? (100 * value) / max : 0
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.line, overflow: 'hidden' },
  bar: { height: spacing.xs, borderRadius: radii.pill },
}))
