import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { MIN_TOUCH_SIZE, radii, spacing, useTheme, type ColorName } from './theme'
import { Touchable, type TouchableProps } from './Touchable'

const VARIANT_COLORS = {
  outline: { fill: 'surface', border: 'line', content: 'ink' },
  selected: { fill: 'ink', border: 'ink', content: 'background' },
  accent: { fill: 'softAccent', border: 'softAccent', content: 'accent' },
  plain: { fill: 'background', border: 'background', content: 'muted' },
} satisfies Record<string, Record<string, ColorName>>

interface ChipProps extends TouchableProps {
  label: string
  icon?: LucideIcon
  trailingIcon?: LucideIcon
  /** `selected` marks the chosen option of a group, and `accent` a field that has a value. */
  variant?: keyof typeof VARIANT_COLORS
}

export function Chip({
  label,
  icon,
  trailingIcon,
  variant = 'outline',
  style,
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme()
  const { fill, border, content } = VARIANT_COLORS[variant]
  return (
    <Touchable
      style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
      {...props}
    >
      {icon && <Icon icon={icon} color={content} size={16} />}
      <Text variant="label" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={content} size={16} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
})
