import type { MemoryFields } from '@memory-companion/domain/createMemory'
import type { Memory } from '@memory-companion/domain/memory'
import { useMutation } from '@tanstack/react-query'
import LockOpen from 'lucide-react-native/icons/lock-open'
import MoveRight from 'lucide-react-native/icons/move-right'
import Pencil from 'lucide-react-native/icons/pencil'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { CollectionSheet } from '../../memories/CollectionSheet'
import { FIELD_ICONS } from '../../memories/fieldIcons'
import { OptionsMenu } from '../../ui/OptionsMenu'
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
  const [isCollectionSheetOpen, setIsCollectionSheetOpen] = useState(false)
  const fieldChange = useMutation({
    mutationFn: (changes: MemoryFields) => memories.editMemory({ id: memory.id, changes }),
  })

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
      onPress: () => setIsCollectionSheetOpen(true),
    },
    ...aiActions,
  ]

  return (
    <>
      <OptionsMenu
        title={t('memory.title')}
        actions={actions}
        deleteTitle={t('memory.deleteTitle')}
        deleteMessage={deletionMessage}
        onDelete={onDelete}
      />
      {isCollectionSheetOpen && (
        <CollectionSheet
          canCreate
          selectedValue={memory.collectionId}
          nullLabel={t('memoryLabel.noCollection')}
          onSelect={(collectionId) => fieldChange.mutate({ collectionId })}
          onClose={() => setIsCollectionSheetOpen(false)}
        />
      )}
    </>
  )
}
