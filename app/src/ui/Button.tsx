import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { radii, spacing, useTheme, type ColorName } from './theme'
import { Touchable, type TouchableProps } from './Touchable'

export const BUTTON_HEIGHT = 52

const VARIANT_COLORS = {
  primary: { fill: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { fill: 'softAccent', border: 'softAccent', content: 'accent' },
  outline: { fill: 'surface', border: 'line', content: 'ink' },
  danger: { fill: 'softDanger', border: 'softDanger', content: 'danger' },
} satisfies Record<string, Record<string, ColorName>>

interface ButtonProps extends TouchableProps {
  label: string
  icon?: LucideIcon
  /** A graphic other than a Lucide icon, such as a logo. */
  leading?: ReactElement
  variant?: keyof typeof VARIANT_COLORS
  isLoading?: boolean
}

export function Button({
  label,
  icon,
  leading,
  variant = 'primary',
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const { fill, border, content } = VARIANT_COLORS[variant]
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon icon={icon} color={content} />}
      {!isLoading && leading}
      <Text variant="button" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
})
