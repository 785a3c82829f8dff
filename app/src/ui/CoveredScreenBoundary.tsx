import type { PropsWithChildren, ReactNode } from 'react'

/** On a phone a covered screen keeps its layout, so a virtualized list needs no protection. */
export function CoveredScreenBoundary({ children }: PropsWithChildren): ReactNode {
  return children
}
