import { resolveInPassages } from './query/resolveInPassages'
import { findHits } from './ranking/findHits'
import { tokenizeText, type TextRange } from './text/tokenizeText'

const MIN_HIGHLIGHT_QUALITY = 0.5

/** Returns the ranges of `text` that match a search or a question, sorted and disjoint. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const tokens = tokenizeText(text)
  const hits = resolveInPassages(query, [{ tokens }])
    .flatMap((word) => findHits(word, tokens))
    .filter((hit) => hit.quality >= MIN_HIGHLIGHT_QUALITY)
    .sort((first, second) => first.startIndex - second.startIndex)

  const ranges: TextRange[] = []
  for (const { startIndex, endIndex } of hits) {
    const start = tokens[startIndex]?.start ?? 0
    const end = tokens[endIndex - 1]?.end ?? 0
    const previous = ranges.at(-1)
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end)
    else ranges.push({ start, end })
  }
  return ranges
}
