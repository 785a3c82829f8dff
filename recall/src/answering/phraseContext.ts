import { isHiragana } from '../languages/eastAsian'
import type { Lexicon } from '../languages/lexicon'
import type { MemoryMatch, WordMatch } from '../ranking/matchMemory'
import { isSourceField } from '../text/getPassages'
import type { Token } from '../text/tokenizeText'

type PassageHit = WordMatch['hits'][number]
type Direction = -1 | 1

const MIN_MATCH_QUALITY = 0.5
const PHRASE_GAP = /^(?:['’]s?)?[ -]?$/
const MAX_PLACE_PHRASE_LENGTH = 3

export function isMatched(wordMatch: WordMatch | undefined): boolean {
  return wordMatch !== undefined && wordMatch.quality >= MIN_MATCH_QUALITY
}

/** Returns the side of a noun on which its modifier stands. */
export function getModifierDirection({ isHeadInitial }: Lexicon): Direction {
  return isHeadInitial ? 1 : -1
}

export function getHeadDirection({ isHeadInitial }: Lexicon): Direction {
  return isHeadInitial ? -1 : 1
}

/** Returns the query word that is next to the one at `wordIndex`, within one phrase. */
export function getPhraseNeighbor(
  { wordMatches }: MemoryMatch,
  wordIndex: number,
  direction: Direction,
): WordMatch | undefined {
  const link = wordMatches[Math.max(wordIndex, wordIndex + direction)]?.word.link
  return link === 'none' ? undefined : wordMatches[wordIndex + direction]
}

/**
 * Returns the noun or adjective that the memory has next to every occurrence of a query word, and
 * that the query lacks: "mailbox" in "mailbox key", for the query "shed key".
 */
export function findAdjacentWord(
  match: MemoryMatch,
  wordMatch: WordMatch,
  direction: Direction,
  lexicon: Lexicon,
): Token | null {
  const adjacentTokens = getSourceHits(wordMatch).map((hit) => {
    const skipsLinkWords = lexicon.isHeadInitial || wordMatch.word.type === 'character'
    const token = readPhrase(hit, direction).find(
      ({ term }) => !skipsLinkWords || !lexicon.linkWords.has(term),
    )
    return token && isNameOfThing(token.term, lexicon) && !isQueryToken(match, token) ? token : null
  })
  return adjacentTokens.includes(null) ? null : (adjacentTokens[0] ?? null)
}

/** Returns the words by which the memory narrows the thing that the query names. */
export function findQualifiers(match: MemoryMatch, lexicon: Lexicon): Token[] {
  const direction = getModifierDirection(lexicon)
  const matchesAllSubjects = match.wordMatches
    .filter(({ word }) => word.role === 'subject')
    .every(isMatched)
  return match.wordMatches.flatMap((wordMatch, wordIndex) => {
    if (!isMatched(wordMatch) || wordMatch.word.role !== 'subject') return []
    const modifier = getPhraseNeighbor(match, wordIndex, direction)
    if (modifier?.word.role === 'subject' && matchesAllSubjects) return []
    return findAdjacentWord(match, wordMatch, direction, lexicon) ?? []
  })
}

/** True for "drill bits" if the query has "drill", and for "garage shelf" if it has "garage code". */
export function hasOtherHeadNoun(match: MemoryMatch, lexicon: Lexicon): boolean {
  const direction = getHeadDirection(lexicon)
  const subjects = match.wordMatches.filter(
    (wordMatch) => isMatched(wordMatch) && wordMatch.word.role !== 'verb',
  )
  const head = subjects.at(direction === 1 ? -1 : 0)
  return head !== undefined && findAdjacentWord(match, head, direction, lexicon) !== null
}

/** True if the memory names the query's thing only as a location: "pliers are in the toolbox". */
export function isLocationOnly(match: MemoryMatch, lexicon: Lexicon): boolean {
  const hits = match.wordMatches
    .filter(({ word }) => word.role !== 'optional' && word.type === 'word')
    .flatMap(getSourceHits)
  return hits.length > 0 && hits.every((hit) => followsPlaceWord(hit, lexicon))
}

function followsPlaceWord(hit: PassageHit, lexicon: Lexicon): boolean {
  const { placeWords, stopWords } = lexicon
  const governingToken = readPhrase(hit, -1).find(
    ({ term }) => placeWords.has(term) || !(stopWords.has(term) || isNameOfThing(term, lexicon)),
  )
  return governingToken !== undefined && placeWords.has(governingToken.term)
}

/** True if a place follows the query's thing directly: "the passport is now in the safe". */
export function isFollowedByPlace(match: MemoryMatch, lexicon: Lexicon): boolean {
  const lastMatch = match.wordMatches.at(-1)
  return (
    lastMatch !== undefined &&
    getSourceHits(lastMatch).some((hit) => {
      const token = readPhrase(hit, 1).find(
        ({ term }) => lexicon.placeWords.has(term) || isNameOfThing(term, lexicon),
      )
      return token !== undefined && lexicon.placeWords.has(token.term)
    })
  )
}

function getSourceHits({ hits }: WordMatch): PassageHit[] {
  return hits.filter((hit) => isSourceField(hit.passage.field) && hit.quality >= MIN_MATCH_QUALITY)
}

/** Returns the nearest tokens on one side of `hit`, up to the next punctuation. */
function readPhrase({ passage, startIndex, endIndex }: PassageHit, direction: Direction): Token[] {
  const { text, tokens } = passage
  const phrase: Token[] = []
  let index = direction === 1 ? endIndex : startIndex - 1
  for (; phrase.length < MAX_PLACE_PHRASE_LENGTH; index += direction) {
    const [token, inner] = [tokens[index], tokens[index - direction]]
    if (!token || !inner) break
    const gap = text.slice(Math.min(token.end, inner.end), Math.max(token.start, inner.start))
    if (!PHRASE_GAP.test(gap)) break
    phrase.push(token)
  }
  return phrase
}

/** False for numbers, single letters, grammar words and recognizable verbs. */
export function isNameOfThing(term: string, lexicon: Lexicon): boolean {
  if (/\d|^[a-z]$/.test(term) || isHiragana(term) || lexicon.isVerbForm(term)) return false
  if (lexicon.particlePattern && term.search(lexicon.particlePattern) === 0) return false
  const stem = lexicon.stemWord(term)
  return (
    !lexicon.stopWords.has(term) &&
    !lexicon.changeStems.has(stem) &&
    !lexicon.placeWords.has(term) &&
    !lexicon.optionalStems.has(stem)
  )
}

/** True if `token` matches a query word, or is the initials of several. */
function isQueryToken({ wordMatches }: MemoryMatch, token: Token): boolean {
  const initials = wordMatches.map(({ word }) => word.text[0]).join('')
  if (token.term.length > 1 && initials.includes(token.term)) return true
  return wordMatches.some(({ hits }) =>
    hits.some((hit) => hit.passage.tokens.slice(hit.startIndex, hit.endIndex).includes(token)),
  )
}
