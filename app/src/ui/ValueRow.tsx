import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { spacing } from './theme'

interface ValueRowProps {
  icon: LucideIcon
  label: string
  value: string
}

/** A card row with a label and a selectable value. A long value wraps below the label. */
export function ValueRow({ icon, label, value }: ValueRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Icon icon={icon} color="muted" size={18} />
        <Text color="muted">{label}</Text>
      </View>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { maxWidth: '100%' },
})
