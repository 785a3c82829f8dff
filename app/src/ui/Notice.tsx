import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { MIN_TOUCH_SIZE, radii, spacing, useTheme, type ColorName } from './theme'
import { Touchable } from './Touchable'

const VARIANT_COLORS = {
  suggestion: { fill: 'softAccent', content: 'accent' },
  warning: { fill: 'notice', content: 'ink' },
} satisfies Record<string, Record<string, ColorName>>

/** With less room for the text, at the default font scale, the action moves below it. */
const MIN_TEXT_WIDTH = 140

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
  const { fontScale } = useWindowDimensions()
  const { fill, content } = VARIANT_COLORS[variant]
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} color={content} />
      <View style={styles.body}>
        <View style={[styles.labels, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
})
