import { useBottomSheetModal } from '@gorhom/bottom-sheet'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, StyleSheet, View } from 'react-native'

/** Confines keyboard focus to the sheet, and closes the sheet on Escape. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation()
  const { dismiss } = useBottomSheetModal()
  return (
    <Modal transparent aria-label={t('common.options')} onRequestClose={() => dismiss()}>
      {/* Takes the initial focus. Focusing a row that is still off-screen would scroll the sheet. */}
      <View tabIndex={-1} style={styles.focusTarget}>
        {children}
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  focusTarget: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
})
