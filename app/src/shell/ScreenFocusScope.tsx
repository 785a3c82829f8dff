import type { PropsWithChildren, ReactNode } from 'react'

/** On a phone the native stack moves the focus between screens. */
export function ScreenFocusScope({ children }: PropsWithChildren): ReactNode {
  return children
}
