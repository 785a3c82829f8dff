import type { ReactElement } from 'react'

/** A phone receives content through the share sheet. */
export function PasteAndDropHost(): ReactElement | null {
  return null
}
