import { useEffect } from 'react'
import { navigateBack } from '../shell/navigateBack'

/** Intercepts the exits that `usePreventRemove` misses: reload, closing the tab, and Back. */
export function useBrowserExitGuard(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return
    const controller = new AbortController()
    const options = { signal: controller.signal }
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options)
    if ('navigation' in window) {
      window.navigation.addEventListener('navigate', redirectTraversalToRouter, options)
    }
    return () => controller.abort()
  }, [isEnabled])
}

function redirectTraversalToRouter(event: NavigateEvent): void {
  if (event.navigationType !== 'traverse' || !event.cancelable) return
  event.preventDefault()
  navigateBack()
}
