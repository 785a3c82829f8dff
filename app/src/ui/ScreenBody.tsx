import type { PropsWithChildren, ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { spacing } from './theme'

/** The scrolling, padded content of a screen. */
export function ScreenBody({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
})
