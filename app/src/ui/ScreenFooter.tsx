import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { columnStyle, spacing } from './theme'

/** Holds a screen's main action below its scrolling body, and above the keyboard. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.footer}>{children}</View>
}

const styles = StyleSheet.create({
  footer: {
    ...columnStyle,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
})
