import { useFocusEffect, useIsFocused } from 'expo-router'
import {
  useCallback,
  useRef,
  type CSSProperties,
  type FocusEvent,
  type PropsWithChildren,
  type ReactNode,
} from 'react'
import { isFormField, isModalOpen } from '../ui/documentState'

/**
 * Takes the keyboard focus when its screen opens, and restores it when another screen, a sheet or a
 * dialog closes. An inactive tab stays in the document, so its controls are made inert.
 */
export function ScreenFocusScope({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused()
  const scopeRef = useRef<HTMLDivElement>(null)
  const lastFocusedRef = useRef<HTMLElement>(null)

  useFocusEffect(
    useCallback(() => {
      function restoreFocus(): void {
        if (hasVisibleFocus() || isModalOpen()) return
        const lastFocused = lastFocusedRef.current
        // Focusing a field would open a touch screen's keyboard.
        const canRestore = lastFocused?.isConnected && !isFormField(lastFocused)
        const target = canRestore ? lastFocused : scopeRef.current
        target?.focus({ preventScroll: true })
      }

      restoreFocus()
      // A modal is a child of the body. It returns the focus only if its opener still exists,
      // which a row of a closed sheet does not.
      const observer = new MutationObserver(restoreFocus)
      observer.observe(document.body, { childList: true })
      return () => observer.disconnect()
    }, []),
  )

  function handleFocus({ target, currentTarget }: FocusEvent<HTMLElement>): void {
    // React also delivers the events of the screen's modals.
    if (currentTarget.contains(target)) lastFocusedRef.current = target
  }

  return (
    <div ref={scopeRef} inert={!isFocused} tabIndex={-1} style={scopeStyle} onFocus={handleFocus}>
      {children}
    </div>
  )
}

function hasVisibleFocus(): boolean {
  const { activeElement, body } = document
  return activeElement !== body && Boolean(activeElement?.getClientRects().length)
}

const scopeStyle: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  outline: 'none',
}
