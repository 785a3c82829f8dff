/**
 * Describes each visible text that is clipped, leaves its container or breaks inside a word.
 * `page.evaluate` serializes this function, so it can use nothing from outside its body.
 */
export function findTextOverflows(): string[] {
  const TOLERANCE_PX = 1

  function isVisible(element: Element): boolean {
    return (
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[aria-hidden="true"]')
    )
  }

  function getLineRects(node: Text, start: number, end: number): DOMRect[] {
    const range = new Range()
    range.setStart(node, start)
    range.setEnd(node, end)
    return [...range.getClientRects()].filter((rect) => rect.width > 0)
  }

  /** Content may extend past a scroll container, along the axis that it scrolls. */
  function listContainers(element: Element, overflow: 'overflowX' | 'overflowY'): DOMRect[] {
    const style = getComputedStyle(element)
    if (['auto', 'scroll'].includes(style[overflow])) return []
    const outerRects = element.parentElement ? listContainers(element.parentElement, overflow) : []
    const rect = element.getBoundingClientRect()
    return rect.width > 0 && rect.height > 0 ? [rect, ...outerRects] : outerRects
  }

  function findDefect(node: Text, element: Element): string | null {
    const words = [...node.data.matchAll(/[\p{L}\p{N}]+/gu)]
    const rectsByWord = words.map((word) =>
      getLineRects(node, word.index, word.index + word[0].length),
    )
    const horizontalBounds = listContainers(element, 'overflowX')
    const verticalBounds = listContainers(element, 'overflowY')
    for (const { left, right, top, bottom } of rectsByWord.flat()) {
      if (
        horizontalBounds.some(
          (box) => left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX,
        )
      )
        return 'too wide'
      // A font's glyph box can be taller than its line, so only the middle is compared.
      const middle = (top + bottom) / 2
      if (verticalBounds.some((box) => middle < box.top || middle > box.bottom)) return 'too tall'
    }
    const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis'
    if (hasEllipsis && element.scrollWidth > element.clientWidth) return 'too wide'
    const hasBrokenWord = rectsByWord.some((rects) => new Set(rects.map(({ top }) => top)).size > 1)
    return hasBrokenWord ? 'broken word' : null
  }

  function isPlaceholderClipped(input: HTMLInputElement): boolean {
    const { fontWeight, fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input)
    const context = new OffscreenCanvas(1, 1).getContext('2d')
    if (!context) throw new Error('OffscreenCanvas has no 2d context')
    context.font = `${fontWeight} ${fontSize} ${fontFamily}`
    const contentWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight)
    return context.measureText(input.placeholder).width > contentWidth + TOLERANCE_PX
  }

  const overflows: string[] = []
  for (const element of [...document.body.querySelectorAll('*')].filter(isVisible)) {
    for (const node of element.childNodes) {
      const defect = node instanceof Text && findDefect(node, element)
      if (defect) overflows.push(`${defect}: ${node.textContent}`)
    }
    if (
      element instanceof HTMLInputElement &&
      element.placeholder &&
      isPlaceholderClipped(element)
    ) {
      overflows.push(`too wide: ${element.placeholder}`)
    }
  }
  return overflows
}
