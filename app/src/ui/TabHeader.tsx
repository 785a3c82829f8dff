import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from './Text'
import { spacing } from './theme'

interface TabHeaderProps extends PropsWithChildren {
  title: string
  /** Wraps a title of several words, instead of the actions. */
  wrapsTitle?: boolean
}

/** The large title of a tab screen. `children` are its actions, which wrap if space is short. */
export function TabHeader({ title, wrapsTitle = false, children }: TabHeaderProps): ReactElement {
  return (
    <View style={[styles.header, wrapsTitle && styles.singleRow]}>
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
  singleRow: { flexWrap: 'nowrap' },
  title: { flexGrow: 1, flexShrink: 1, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
})
