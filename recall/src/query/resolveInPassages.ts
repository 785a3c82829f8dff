import { getTokenTerms } from '../memoryTerms'
import type { Passage } from '../text/getPassages'
import { parseSearch } from './parseQuery'
import { resolveWords, type ResolvedWord } from './resolveQuery'

/** Resolves a search or a question against the terms of `passages` alone, without an index. */
export function resolveInPassages(
  queryText: string,
  passages: Pick<Passage, 'tokens'>[],
): ResolvedWord[] {
  const terms = passages.flatMap(({ tokens }) => getTokenTerms(tokens))
  const vocabulary = new Map(terms.map((term) => [term, 1]))
  return resolveWords(parseSearch(queryText), vocabulary, { isApproximate: true }).filter(
    (word) => !word.isStopWord,
  )
}
