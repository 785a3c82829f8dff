import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { spacing } from './theme'
import { Touchable, type TouchableProps } from './Touchable'

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  label: string
  description?: string
  icon?: LucideIcon
  trailing?: ReactNode
  isDestructive?: boolean
  onPress?: () => void
}

/** A row of a card or a sheet. It is a control if it has `onPress`. */
export function ListRow({
  label,
  description,
  icon,
  trailing,
  isDestructive = false,
  ...controlProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'muted'} />}
      <View style={styles.labels}>
        <Text color={isDestructive ? 'danger' : 'ink'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  )
  if (!controlProps.onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable style={styles.row} {...controlProps}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
})
