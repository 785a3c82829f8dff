import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMemory } from '../../data/libraryQueries'
import { MemoryThumbnail } from '../../memories/MemoryThumbnail'
import { openMemory } from '../../memories/openMemory'
import { Touchable } from '../../ui/Touchable'

interface MemoryLinkProps {
  memoryId: string
  reminderTitle: string
}

/** The thumbnail that opens a reminder's memory. Renders nothing while that is only a draft. */
export function MemoryLink({ memoryId, reminderTitle }: MemoryLinkProps): ReactElement | null {
  const { t } = useTranslation()
  const { data: memory } = useMemory(memoryId)
  if (!memory) return null
  return (
    <Touchable
      aria-label={t('reminder.openMemoryOf', { title: reminderTitle })}
      onPress={() => openMemory(memoryId)}
    >
      <MemoryThumbnail memory={memory} />
    </Touchable>
  )
}
