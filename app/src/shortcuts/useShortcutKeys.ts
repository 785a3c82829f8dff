import { useEffect, useEffectEvent } from 'react'
import { isFormField, isModalOpen } from '../ui/documentState'
import { SHORTCUTS, type ShortcutAction } from './shortcuts'

/** Runs a handler for each shortcut key that is pressed outside fields, dialogs and sheets. */
export function useShortcutKeys(
  isEnabled: boolean,
  handlers: Record<ShortcutAction, () => void>,
): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    // Shift is allowed, because many layouts need it for `/` and `?`.
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey
    if (hasModifier || event.repeat || isFormField(event.target) || isModalOpen()) return
    const shortcut = SHORTCUTS.find(({ key }) => key === event.key.toLowerCase())
    if (!shortcut) return
    // The character would otherwise be typed into the field that the handler focuses.
    event.preventDefault()
    handlers[shortcut.action]()
  })

  useEffect(() => {
    if (!isEnabled) return
    const controller = new AbortController()
    window.addEventListener('keydown', (event) => handleKeyDown(event), {
      signal: controller.signal,
    })
    return () => controller.abort()
  }, [isEnabled])
}
