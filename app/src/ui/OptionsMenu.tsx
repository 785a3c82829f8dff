import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionSheet, type SheetAction } from './ActionSheet'
import { ConfirmDialog } from './ConfirmDialog'
import { IconButton, type IconButtonProps } from './IconButton'

interface OptionsMenuProps {
  title: string
  actions: SheetAction[]
  deleteTitle: string
  deleteMessage: string
  buttonProps?: Partial<IconButtonProps>
  /** Called after the user has confirmed. */
  onDelete: () => void
}

/** An item's options button. Its sheet lists `actions`, and then Delete with a confirmation. */
export function OptionsMenu({
  title,
  actions,
  deleteTitle,
  deleteMessage,
  buttonProps,
  onDelete,
}: OptionsMenuProps): ReactElement {
  const { t } = useTranslation()
  const [overlay, setOverlay] = useState<'actions' | 'delete' | null>(null)
  const deleteAction = {
    label: t('common.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => setOverlay('delete'),
  }

  function closeOverlay(): void {
    setOverlay(null)
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.options')}
        {...buttonProps}
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <ActionSheet title={title} actions={[...actions, deleteAction]} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={deleteTitle}
          message={deleteMessage}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            closeOverlay()
            onDelete()
          }}
          onClose={closeOverlay}
        />
      )}
    </>
  )
}
