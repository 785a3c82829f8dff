import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useState, type ReactElement, type Ref } from 'react'
import { CoveredScreenBoundary } from './CoveredScreenBoundary'
import { IndexedCell } from './listTabOrder'

/** Short, so that opening a screen or replacing its data renders little more than the visible rows. */
const INITIAL_DRAW_DISTANCE = 20
const SCROLLING_DRAW_DISTANCE = 250

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'drawDistance'> {
  ref?: Ref<FlashListRef<Item>>
}

/** A FlashList that stays virtualized while another screen covers it. Screens use only this one. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const [drawDistance, setDrawDistance] = useState(INITIAL_DRAW_DISTANCE)
  return (
    <CoveredScreenBoundary>
      <FlashList
        {...props}
        CellRendererComponent={IndexedCell}
        drawDistance={drawDistance}
        onScroll={(event) => {
          setDrawDistance(SCROLLING_DRAW_DISTANCE)
          props.onScroll?.(event)
        }}
      />
    </CoveredScreenBoundary>
  )
}
