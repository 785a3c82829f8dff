import type { PropsWithChildren, ReactElement } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { ErrorText } from './ErrorText'
import { Text } from './Text'
import { createStyleHook, radii, spacing } from './theme'

interface FieldFrameProps extends PropsWithChildren {
  /** Screen readers skip it, so the control needs its own `aria-label`. */
  label: string | null
  error: string | null | undefined
  isActive: boolean
  /** Applies to the bordered box. */
  style?: StyleProp<ViewStyle>
}

/** The label, border and error around a field's control. */
export function FieldFrame({
  label,
  error,
  isActive,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.field}>
      {label !== null && (
        <Text aria-hidden variant="section" color="muted">
          {label}
        </Text>
      )}
      <View
        style={[styles.frame, style, isActive && styles.active, Boolean(error) && styles.invalid]}
      >
        {children}
      </View>
      <ErrorText message={error} />
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: spacing.xs },
  frame: {
    minHeight: 52,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}))
