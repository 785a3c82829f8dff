import type { Memory } from '@memory-companion/domain/memory'
import { useMutation } from '@tanstack/react-query'
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { Notice } from '../../ui/Notice'

/** The values that a concurrent edit overwrote. Each is shown until the user dismisses it. */
export function ConflictList({ memory }: { memory: Memory }): ReactElement[] {
  const { t } = useTranslation()
  const { memories } = useLibrary()
  const dismissal = useMutation({
    mutationFn: (conflict: Memory['conflicts'][number]) =>
      memories.dismissConflict(memory.id, conflict),
  })
  return memory.conflicts.map((conflict, index) => (
    <Notice
      key={index}
      variant="warning"
      icon={TabletSmartphone}
      title={t('memory.conflictTitle', { field: t(`memoryLabel.field.${conflict.field}`) })}
      message={conflict.value}
      action={{ label: t('memory.dismiss'), onPress: () => dismissal.mutate(conflict) }}
    />
  ))
}
