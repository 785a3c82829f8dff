import { hasErrorCode } from '@memory-companion/client/api/apiErrors'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../data/contexts'
import { getErrorMessage } from '../locales/getErrorMessage'
import { showToast } from '../ui/toast'

/** Returns a function that restores a deleted memory and shows the outcome in a toast. */
export function useMemoryRestoration(): (memoryId: string) => void {
  const { t } = useTranslation()
  const { memories } = useLibrary()
  const { mutate } = useMutation({
    mutationFn: (memoryId: string) => memories.restoreMemory(memoryId),
    onSuccess: () => showToast(t('memory.restored')),
    onError(error) {
      const isLimitReached = hasErrorCode(error, 'memory_limit_reached')
      showToast(isLimitReached ? t('recentlyDeleted.limitReached') : getErrorMessage(error))
    },
    meta: { showsErrorInline: true },
  })
  return mutate
}
