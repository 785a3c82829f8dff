import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from './theme'
import { Touchable } from './Touchable'

interface SegmentedControlProps<Value> {
  label: string
  options: { value: Value; label: string; icon?: LucideIcon }[]
  selectedValue: Value
  /** Also called for the segment that is already selected. */
  onSelect: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View role="group" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue
        return (
          <Touchable
            key={option.value}
            accessibilityState={{ selected: isSelected }}
            aria-pressed={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onSelect(option.value)}
          >
            {option.icon && <Icon icon={option.icon} size={18} />}
            <Text variant="label">{option.label}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: isDark ? colors.surface : colors.line,
  },
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: isDark ? colors.line : colors.surface },
}))
