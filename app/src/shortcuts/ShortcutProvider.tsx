import type { PropsWithChildren, ReactNode } from 'react'

/** Keyboard shortcuts exist only in a browser. */
export function ShortcutProvider({ children }: PropsWithChildren): ReactNode {
  return children
}
