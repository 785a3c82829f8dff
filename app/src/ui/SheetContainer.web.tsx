import { useBottomSheetModal } from '@gorhom/bottom-sheet'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal } from 'react-native'

/** Confines keyboard focus to the sheet, and closes the sheet on Escape. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation()
  const { dismiss } = useBottomSheetModal()
  return (
    <Modal transparent aria-label={t('common.options')} onRequestClose={() => dismiss()}>
      {children}
    </Modal>
  )
}
