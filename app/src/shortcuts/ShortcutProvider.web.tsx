import { router, usePathname } from 'expo-router'
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react'
import { focusSearch } from '../screens/search/searchFocus'
import { OpenShortcutsContext } from './OpenShortcutsContext'
import { ShortcutsDialog } from './ShortcutsDialog'
import { useShortcutKeys } from './useShortcutKeys'

const STORAGE_KEY = 'areShortcutsEnabled'

/** Handles the single-key shortcuts. WCAG 2.1.4 requires that the user can turn them off. */
export function ShortcutProvider({ children }: PropsWithChildren): ReactNode {
  const pathname = usePathname()
  const [isEnabled, setIsEnabled] = useState(() => localStorage.getItem(STORAGE_KEY) !== 'false')
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const openDialog = useCallback(() => setIsDialogOpen(true), [])

  function openScreen(path: string): void {
    // Navigating to the current screen would clear its parameters, such as Capture's `draftId`.
    if (pathname !== path) router.navigate(path)
  }

  function changeIsEnabled(value: boolean): void {
    setIsEnabled(value)
    localStorage.setItem(STORAGE_KEY, String(value))
  }

  useShortcutKeys(isEnabled, {
    capture: () => openScreen('/capture'),
    search: focusSearch,
    browse: () => openScreen('/browse'),
    help: openDialog,
  })

  return (
    <OpenShortcutsContext value={openDialog}>
      {children}
      {isDialogOpen && (
        <ShortcutsDialog
          isEnabled={isEnabled}
          onEnabledChange={changeIsEnabled}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </OpenShortcutsContext>
  )
}
