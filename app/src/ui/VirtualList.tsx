import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import type { ReactElement, Ref } from 'react'
import { CoveredScreenBoundary } from './CoveredScreenBoundary'

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>
}

/** A FlashList that stays virtualized while another screen covers it. Screens use only this one. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return (
    <CoveredScreenBoundary>
      <FlashList {...props} />
    </CoveredScreenBoundary>
  )
}
