import type { LucideIcon } from 'lucide-react-native'
import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../ui/Card'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { spacing, type ColorName } from '../../ui/theme'

interface LabeledCardProps extends PropsWithChildren {
  icon: LucideIcon
  label: string
  color?: ColorName
  action?: ReactElement | false
}

export function LabeledCard({
  icon,
  label,
  color = 'accent',
  action,
  children,
}: LabeledCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.header}>
          <Icon icon={icon} color={color} size={16} />
          <Text variant="caption" color={color}>
            {label}
          </Text>
        </View>
        {children}
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { flexDirection: 'row', marginVertical: spacing.xs },
})
