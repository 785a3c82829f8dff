import type { Memory } from '@memory-companion/domain/memory'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { useMemoryRestoration } from '../../memories/useMemoryRestoration'
import { navigateBack } from '../../shell/navigateBack'
import { showToast } from '../../ui/toast'

/** Deletes a memory, closes the screen and offers Undo in a toast. */
export function useMemoryDeletion(): UseMutationResult<void, Error, Memory> {
  const { t } = useTranslation()
  const { memories } = useLibrary()
  const restoreMemory = useMemoryRestoration()
  return useMutation({
    mutationFn: ({ id }: Memory) => memories.deleteMemory(id),
    onSuccess(_result, { id }) {
      navigateBack()
      showToast(t('memory.deleted'), {
        label: t('common.undo'),
        onPress: () => restoreMemory(id),
      })
    },
  })
}
