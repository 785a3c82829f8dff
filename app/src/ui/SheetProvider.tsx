import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { StyleSheet, View } from 'react-native'

/** Counts one sheet as open, until the returned function is called. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null)

/** Shows sheets above `children`, which it hides from TalkBack meanwhile: Android has no modal view. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  // One sheet can open while another is still closing.
  const [openSheetCount, setOpenSheetCount] = useState(0)
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1)
    return () => setOpenSheetCount((count) => count - 1)
  }, [])

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reparent the native stack whenever `aria-hidden` changes. */}
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  )
}

const styles = StyleSheet.create({ content: { flex: 1 } })
