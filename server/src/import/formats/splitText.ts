/** In order of preference: a paragraph, a line, a sentence, a word. */
const SEPARATORS = ['\n\n', '\n', '. ', '。', ' ']

const graphemeSegmenter = new Intl.Segmenter()

/** Splits `text` into parts of at most `maxLength`. Only the whitespace around a part is lost. */
export function splitText(text: string, maxLength: number): string[] {
  const parts: string[] = []
  let remainder = text.trim()
  while (remainder.length > maxLength) {
    const index = findSplitIndex(remainder, maxLength)
    parts.push(remainder.slice(0, index).trimEnd())
    remainder = remainder.slice(index).trimStart()
  }
  return remainder ? [...parts, remainder] : parts
}

function findSplitIndex(text: string, maxLength: number): number {
  const prefix = text.slice(0, maxLength)
  for (const separator of SEPARATORS) {
    const index = prefix.lastIndexOf(separator)
    if (index >= maxLength / 2) return index + separator.length
  }
  const grapheme = graphemeSegmenter.segment(text.slice(0, maxLength + 2)).containing(maxLength)
  if (grapheme && grapheme.index > 0) return grapheme.index
  return /[\ud800-\udbff]$/.test(prefix) ? maxLength - 1 : maxLength
}
