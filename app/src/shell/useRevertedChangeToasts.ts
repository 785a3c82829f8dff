import { useEffect } from 'react'
import { useLibrary } from '../data/contexts'
import { translateErrorCode } from '../locales/getErrorMessage'
import { i18n } from '../locales/i18n'
import { showToast } from '../ui/toast'

/** Tells the user why a change that the screen had already shown was removed again. */
export function useRevertedChangeToasts(): void {
  const { sync } = useLibrary()
  useEffect(
    () =>
      sync.subscribeToRevertedChanges(({ type, code }) => {
        const key = type === 'memory.restore' ? 'shell.restoreReverted' : 'shell.changeReverted'
        showToast(i18n.t(key, { reason: translateErrorCode(code) }))
      }),
    [sync],
  )
}
