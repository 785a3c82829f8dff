import { useIsFocused } from 'expo-router'
import type { ReactElement } from 'react'
import { Modal, type ModalProps } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'

/** A screen's native modal. It is hidden while a link or a notification covers that screen. */
export function ScreenModal({ children, ...props }: ModalProps): ReactElement {
  const isFocused = useIsFocused()
  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      // The default rotates an iPhone's interface to portrait.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    >
      {/* A modal is a separate native root, with its own insets. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </Modal>
  )
}
