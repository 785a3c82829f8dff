import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { MIN_TOUCH_SIZE, radii, spacing, useTheme, type ColorName } from './theme'
import { Touchable } from './Touchable'

const VARIANT_COLORS = {
  suggestion: { fill: 'softAccent', content: 'accent' },
  warning: { fill: 'notice', content: 'ink' },
} satisfies Record<string, Record<string, ColorName>>

interface NoticeProps {
  icon: LucideIcon
  title: string
  message?: string
  variant?: keyof typeof VARIANT_COLORS
  action?: { label: string; onPress: () => void }
}

/** A tinted inline message with at most one action. */
export function Notice({
  icon,
  title,
  message,
  variant = 'suggestion',
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme()
  const { fill, content } = VARIANT_COLORS[variant]
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} color={content} />
      <View style={styles.labels}>
        <Text variant="label" color={content}>
          {title}
        </Text>
        {message !== undefined && (
          <Text selectable variant="caption" color={content}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <Text variant="section" color={content}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  labels: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
})
