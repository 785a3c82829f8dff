import { useBottomSheetModal } from '@gorhom/bottom-sheet'
import { useEffect, type PropsWithChildren, type ReactElement } from 'react'
import { BackHandler, StyleSheet, View } from 'react-native'

/** Confines VoiceOver to the sheet, and closes the sheet on Android's back button. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const { dismiss } = useBottomSheetModal()

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => dismiss())
    return () => subscription.remove()
  }, [dismiss])

  return (
    <View
      aria-modal
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={() => dismiss()}
    >
      {children}
    </View>
  )
}
