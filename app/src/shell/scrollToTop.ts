import { useFocusEffect } from 'expo-router'
import { useCallback, type RefObject } from 'react'

interface ScrollableList {
  scrollToOffset(options: { offset: number; animated: boolean }): void
}

// The router's `useScrollToTop` needs the tab navigator's events, and the rail is outside of it.
const focusedListRefs = new Set<RefObject<ScrollableList | null>>()

export function scrollFocusedListToTop(): void {
  for (const { current } of focusedListRefs) current?.scrollToOffset({ offset: 0, animated: true })
}

/** Connects a list to `scrollFocusedListToTop` while its screen is focused. */
export function useScrollToTop(listRef: RefObject<ScrollableList | null>): void {
  useFocusEffect(
    useCallback(() => {
      focusedListRefs.add(listRef)
      return () => focusedListRefs.delete(listRef)
    }, [listRef]),
  )
}
