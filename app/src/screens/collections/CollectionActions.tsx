import { collectionNameSchema, type Collection } from '@memory-companion/domain/collection'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { OptionsMenu } from '../../ui/OptionsMenu'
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
  const [isRenaming, setIsRenaming] = useState(false)

  const actions = [
    { label: t('collections.rename'), icon: Pencil, onPress: () => setIsRenaming(true) },
  ]

  return (
    <>
      <OptionsMenu
        title={collection.name}
        actions={actions}
        deleteTitle={t('collections.deleteTitle')}
        deleteMessage={t('collections.deleteMessage')}
        onDelete={onDelete}
      />
      {isRenaming && (
        <PromptDialog
          title={t('collections.rename')}
          label={t('memoryLabel.collectionName')}
          submitLabel={t('common.save')}
          initialValue={collection.name}
          schema={collectionNameSchema}
          onSubmit={(name) => collections.renameCollection(collection.id, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  )
}
