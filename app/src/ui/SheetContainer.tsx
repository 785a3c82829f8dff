import { useBottomSheetModal } from '@gorhom/bottom-sheet'
import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useBackButton } from './useBackButton'

/** Confines VoiceOver to the sheet, and closes the sheet on Android's back button. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const { dismiss } = useBottomSheetModal()
  useBackButton(() => dismiss())

  return (
    <View
      // React Native's `View` ignores `aria-modal`.
      accessibilityViewIsModal
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={() => dismiss()}
    >
      {children}
    </View>
  )
}
