import { useBottomSheetModal } from '@gorhom/bottom-sheet'
import { useContext, useEffect, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RegisterSheetContext } from './SheetProvider'
import { useBackButton } from './useBackButton'

/** Confines screen readers to the sheet, and closes the sheet on Android's back button. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const { dismiss } = useBottomSheetModal()
  const registerSheet = useContext(RegisterSheetContext)
  useEffect(() => registerSheet?.(), [registerSheet])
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
