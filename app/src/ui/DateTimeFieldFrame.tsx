import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { ErrorText } from './ErrorText'
import { Text } from './Text'
import { createStyleHook, radii, spacing } from './theme'

interface DateTimeFieldFrameProps extends PropsWithChildren {
  label: string
  error: string | null | undefined
  isActive: boolean
}

/** The label, border and error around each platform's date or time control. */
export function DateTimeFieldFrame({
  label,
  error,
  isActive,
  children,
}: DateTimeFieldFrameProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="section" color="muted">
        {label}
      </Text>
      <View style={[styles.frame, isActive && styles.active, Boolean(error) && styles.invalid]}>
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
