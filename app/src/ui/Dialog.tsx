import type { PropsWithChildren, ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { SafeAreaView } from 'react-native-safe-area-context'
import { ScreenModal } from './ScreenModal'
import { Text } from './Text'
import { createStyleHook, radii, spacing } from './theme'

interface DialogProps extends PropsWithChildren {
  title: string
  message?: string
  onClose: () => void
}

/** A modal dialog that is open while it is mounted. `children` are its fields and buttons. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles()
  return (
    <ScreenModal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <SafeAreaView style={styles.safeArea}>
          <ScrollView contentContainerStyle={styles.viewport} keyboardShouldPersistTaps="handled">
            <View style={styles.dialog}>
              <Text role="heading" variant="quote">
                {title}
              </Text>
              {message !== undefined && (
                <Text color="muted" style={styles.message}>
                  {message}
                </Text>
              )}
              {children}
            </View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </ScreenModal>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  safeArea: { flex: 1 },
  viewport: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.sm },
}))
