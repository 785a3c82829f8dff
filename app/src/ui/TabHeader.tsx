import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from './Text'
import { spacing } from './theme'

/** The large title of a tab screen. `children` are its actions, which wrap if space is short. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
})
