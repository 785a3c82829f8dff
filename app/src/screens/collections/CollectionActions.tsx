import { collectionNameSchema, type Collection } from '@memory-companion/domain/collection'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { ActionSheet } from '../../ui/ActionSheet'
import { ConfirmDialog } from '../../ui/ConfirmDialog'
import { IconButton } from '../../ui/IconButton'
import { PromptDialog } from '../../ui/PromptDialog'

interface CollectionActionsProps {
  collection: Collection
  /** Called after the user has confirmed. */
  onDelete: () => void
}

/** The options button, with the sheet and the dialogs that it opens. */
export function CollectionActions({ collection, onDelete }: CollectionActionsProps): ReactElement {
  const { t } = useTranslation()
  const { collections } = useLibrary()
  const [overlay, setOverlay] = useState<'actions' | 'rename' | 'delete' | null>(null)

  function closeOverlay(): void {
    setOverlay(null)
  }

  const actions = [
    { label: t('collections.rename'), icon: Pencil, onPress: () => setOverlay('rename') },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ]

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.options')}
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <ActionSheet title={collection.name} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'rename' && (
        <PromptDialog
          title={t('collections.rename')}
          label={t('memoryLabel.collectionName')}
          submitLabel={t('common.save')}
          initialValue={collection.name}
          schema={collectionNameSchema}
          onSubmit={(name) => collections.renameCollection(collection.id, name)}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={t('collections.deleteTitle')}
          message={t('collections.deleteMessage')}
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
