import { useIsFocused } from 'expo-router'
import { Activity, useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react'

/**
 * Suspends the effects of `children` while the screen is covered. The screen then has
 * `display: none`, so a FlashList would measure every row as 0 px high and mount all of them.
 */
export function CoveredScreenBoundary({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused()
  const [hasResumed, setHasResumed] = useState(isFocused)
  const [renderedChildren, setRenderedChildren] = useState(children)

  // React runs the pending effects of `children` before it renders this update, and paints after it.
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The delay is intended.
    setHasResumed(isFocused)
  }, [isFocused])

  // A FlashList throws if its data shrinks before its effects have resumed.
  if (isFocused && hasResumed && children !== renderedChildren) setRenderedChildren(children)

  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{renderedChildren}</Activity>
}
