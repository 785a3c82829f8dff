import type { DeletedMemory } from '@memory-companion/client/library'
import { PURGE_DELAY_MS } from '@memory-companion/domain/limits'
import { addMilliseconds } from 'date-fns/addMilliseconds'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { formatFullDate } from '../../locales/formatDate'
import { getMemoryTitle } from '../../memories/getMemoryTitle'
import { MemoryRow } from '../../memories/MemoryRow'
import { IconButton } from '../../ui/IconButton'

interface DeletedMemoryRowProps {
  memory: DeletedMemory
  onRestore: () => void
}

export function DeletedMemoryRow({ memory, onRestore }: DeletedMemoryRowProps): ReactElement {
  const { t } = useTranslation()
  const purgeTime = formatFullDate(addMilliseconds(memory.deletedAt, PURGE_DELAY_MS))
  return (
    <MemoryRow memory={memory} caption={t('recentlyDeleted.until', { time: purgeTime })}>
      <IconButton
        icon={RotateCcw}
        color="accent"
        label={t('recentlyDeleted.restore', { title: getMemoryTitle(memory) })}
        onPress={onRestore}
      />
    </MemoryRow>
  )
}
