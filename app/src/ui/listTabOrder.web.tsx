import { useEffect, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

/** A FlashList cell that exposes its index as the attribute `data-list-index`. */
export function IndexedCell({ index, ...props }: ViewProps & { index: number }): ReactElement {
  const webProps = { dataSet: { listIndex: index } }
  return <View {...props} {...webProps} />
}

/** Tab follows the document's order, which a recycling list scrambles. This restores it first. */
export function useListTabOrder(): void {
  useEffect(() => {
    function handleKeyDown({ key }: KeyboardEvent): void {
      if (key !== 'Tab') return
      document.querySelectorAll(':has(> [data-list-index])').forEach(sortCells)
    }
    // A text field stops the propagation of its key events.
    window.addEventListener('keydown', handleKeyDown, { capture: true })
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true })
  }, [])
}

function sortCells(container: Element): void {
  const cells = Array.from(
    container.querySelectorAll<HTMLElement>(':scope > [data-list-index]'),
  ).sort((first, second) => Number(first.dataset.listIndex) - Number(second.dataset.listIndex))
  // A moved element loses the focus, so the others are moved around the focused cell.
  const fixedIndex = Math.max(
    0,
    cells.findIndex((cell) => cell.contains(document.activeElement)),
  )
  container.prepend(...cells.slice(0, fixedIndex))
  container.append(...cells.slice(fixedIndex + 1))
}
