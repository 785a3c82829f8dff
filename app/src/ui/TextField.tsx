import type { LucideIcon } from 'lucide-react-native'
import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { FieldFrame } from './FieldFrame'
import { Icon } from './Icon'
import { createStyleHook, radii, spacing, typography, useTheme } from './theme'

export interface TextFieldProps extends TextInputProps {
  label: string
  error?: string | null
  icon?: LucideIcon
  trailing?: ReactNode
  /** A `pill` is a search or message bar. Its label is for screen readers only. */
  variant?: 'form' | 'pill'
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  error,
  icon,
  trailing,
  variant = 'form',
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <FieldFrame
      label={variant === 'form' ? label : null}
      error={error}
      isActive={isFocused}
      style={[styles.frame, variant === 'pill' && styles.pill]}
    >
      {icon && <Icon icon={icon} color="muted" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
      {trailing}
    </FieldFrame>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  pill: { borderRadius: radii.pill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    color: colors.ink,
    // A `lineHeight` misaligns single-line inputs on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
}))
