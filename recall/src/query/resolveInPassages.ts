import { getTokenTerms } from '../memoryTerms'
import type { Passage } from '../text/getPassages'
import { parseSearch, type Query } from './parseQuery'
import { resolveWords, type ResolvedWord } from './resolveQuery'

/** A list of results resolves the same text several times for each row. */
let lastParsed: { queryText: string; query: Query } | undefined

/** Resolves a search or a question against the terms of `passages` alone, without an index. */
export function resolveInPassages(
  queryText: string,
  passages: Pick<Passage, 'tokens'>[],
): ResolvedWord[] {
  if (lastParsed?.queryText !== queryText) lastParsed = { queryText, query: parseSearch(queryText) }
  const terms = passages.flatMap(({ tokens }) => getTokenTerms(tokens))
  const vocabulary = new Map(terms.map((term) => [term, 1]))
  return resolveWords(lastParsed.query, vocabulary, { isApproximate: true }).filter(
    (word) => !word.isStopWord,
  )
}
