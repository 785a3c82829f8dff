import { useState } from 'react'
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native'

const TARGET_COLUMN_WIDTH = 200

interface GridColumns {
  columnCount: number
  /** Pass it to `onLayout` of the grid's container. */
  handleLayout: (event: LayoutChangeEvent) => void
}

/** The number of tile columns that fit a container. Larger text gives fewer columns. */
export function useGridColumns(): GridColumns {
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const [gridWidth, setGridWidth] = useState(windowWidth)
  return {
    columnCount: Math.max(1, Math.round(gridWidth / (TARGET_COLUMN_WIDTH * fontScale))),
    handleLayout({ nativeEvent: { layout } }) {
      // A screen that another one covers can report a width of 0.
      if (layout.width > 0) setGridWidth(layout.width)
    },
  }
}
