import type { PropsWithChildren, ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { columnStyle, spacing } from './theme'

interface ScreenBodyProps extends PropsWithChildren {
  /** A body without controls takes the focus itself, so that a keyboard can scroll it. */
  isTextOnly?: boolean
}

/** The scrolling, padded content of a screen. */
export function ScreenBody({ isTextOnly = false, children }: ScreenBodyProps): ReactElement {
  return (
    <ScrollView
      tabIndex={isTextOnly ? 0 : undefined}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    ...columnStyle,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
})
