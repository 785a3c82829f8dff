import type { MemoryPreview } from '@memory-companion/domain/memoryPreview'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useLibrary } from '../../data/contexts'
import { formatDay } from '../../locales/formatDate'
import { MemoryRow } from '../../memories/MemoryRow'
import { useCollectionName } from '../../memories/useCollectionName'
import { CheckIndicator } from '../../ui/CheckIndicator'
import { Touchable } from '../../ui/Touchable'

interface MembershipRowProps {
  memory: MemoryPreview
  collectionId: string
}

/** A memory belongs to at most one collection, so the row names the one that it would leave. */
export function MembershipRow({ memory, collectionId }: MembershipRowProps): ReactElement {
  const { memories } = useLibrary()
  const currentCollectionName = useCollectionName(memory.collectionId)
  const isMember = memory.collectionId === collectionId
  const toggle = useMutation({
    mutationFn: () =>
      memories.editMemory({
        id: memory.id,
        changes: { collectionId: isMember ? null : collectionId },
      }),
  })
  const day = formatDay(memory.createdAt)
  return (
    <Touchable role="checkbox" aria-checked={isMember} onPress={() => toggle.mutate()}>
      <MemoryRow
        memory={memory}
        caption={currentCollectionName ? `${day} · ${currentCollectionName}` : day}
      >
        <CheckIndicator isChecked={isMember} />
      </MemoryRow>
    </Touchable>
  )
}
