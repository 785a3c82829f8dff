import type { MemoryFields } from '@memory-companion/domain/createMemory'
import type { Memory } from '@memory-companion/domain/memory'
import { useMutation } from '@tanstack/react-query'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import LockOpen from 'lucide-react-native/icons/lock-open'
import MoveRight from 'lucide-react-native/icons/move-right'
import Pencil from 'lucide-react-native/icons/pencil'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { CollectionSheet } from '../../memories/CollectionSheet'
import { FIELD_ICONS } from '../../memories/fieldIcons'
import { ActionSheet } from '../../ui/ActionSheet'
import { ConfirmDialog } from '../../ui/ConfirmDialog'
import { IconButton } from '../../ui/IconButton'
import { useDeletionMessage } from './useDeletionMessage'

interface MemoryActionsProps {
  memory: Memory
  onEdit: () => void
  onReplace: () => void
  onRetry: () => void
  /** Called after the user has confirmed. */
  onDelete: () => void
}

/** The options button, with the sheets and the dialog that it opens. */
export function MemoryActions({
  memory,
  onEdit,
  onReplace,
  onRetry,
  onDelete,
}: MemoryActionsProps): ReactElement {
  const { t } = useTranslation()
  const { memories } = useLibrary()
  const deletionMessage = useDeletionMessage(memory.id)
  const [overlay, setOverlay] = useState<'actions' | 'collection' | 'delete' | null>(null)
  const fieldChange = useMutation({
    mutationFn: (changes: MemoryFields) => memories.editMemory({ id: memory.id, changes }),
  })

  function closeOverlay(): void {
    setOverlay(null)
  }

  function toggleKeepFromAi(): void {
    fieldChange.mutate({ keepFromAi: !memory.keepFromAi })
  }

  const aiActions = memory.keepFromAi
    ? [{ label: t('memory.stopKeepingFromAi'), icon: LockOpen, onPress: toggleKeepFromAi }]
    : [
        { label: t('memory.retry'), icon: RefreshCw, onPress: onRetry },
        { label: t('capture.keepFromAi'), icon: FIELD_ICONS.keepFromAi, onPress: toggleKeepFromAi },
      ]
  const actions = [
    { label: t('common.edit'), icon: Pencil, onPress: onEdit },
    { label: t('memory.movedIt'), icon: MoveRight, onPress: onReplace },
    {
      label: t('memory.moveToCollection'),
      icon: FIELD_ICONS.collection,
      onPress: () => setOverlay('collection'),
    },
    ...aiActions,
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
        <ActionSheet title={t('memory.title')} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'collection' && (
        <CollectionSheet
          canCreate
          selectedValue={memory.collectionId}
          nullLabel={t('memoryLabel.noCollection')}
          onSelect={(collectionId) => fieldChange.mutate({ collectionId })}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={t('memory.deleteTitle')}
          message={deletionMessage}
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
