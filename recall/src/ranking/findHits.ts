import type { ResolvedWord } from '../query/resolveQuery'
import { PREFIX_QUALITY } from '../query/wordVariants'
import type { Token } from '../text/tokenizeText'

/** An occurrence of a query word in the tokens from `startIndex` up to `endIndex`, exclusive. */
export interface Hit {
  startIndex: number
  endIndex: number
  quality: number
}

export function findHits(word: ResolvedWord, tokens: Token[], limit = Infinity): Hit[] {
  const hits: Hit[] = []
  tokens.forEach((token, startIndex) => {
    if (hits.length >= limit) return
    const quality =
      word.type === 'character'
        ? getCharacterQuality(word, tokens, startIndex)
        : getTermQuality(word, token.term)
    const joinedHit =
      quality !== 1 && word.type !== 'character' && word.text.startsWith(token.term)
        ? findJoinedHit(word, tokens, startIndex)
        : null
    if (joinedHit) hits.push(joinedHit)
    else if (quality) hits.push({ startIndex, endIndex: startIndex + 1, quality })
  })
  return hits
}

function getTermQuality(word: ResolvedWord, term: string): number {
  const isCompletion = word.isPrefix && term.startsWith(word.text)
  return word.qualityByTerm.get(term) ?? (isCompletion ? PREFIX_QUALITY : 0)
}

function getCharacterQuality(word: ResolvedWord, tokens: Token[], index: number): number {
  if (tokens[index]?.term !== word.text) return 0
  const terms = [
    word.text,
    (tokens[index - 1]?.term ?? '') + word.text,
    word.text + (tokens[index + 1]?.term ?? ''),
  ]
  return Math.max(...terms.map((term) => word.qualityByTerm.get(term) ?? 0))
}

/** Matches a code or compound that the text writes in several tokens. */
function findJoinedHit(word: ResolvedWord, tokens: Token[], startIndex: number): Hit | null {
  const { text, endIndex } = joinTokens(tokens, startIndex, word.text.length)
  if (text === word.text) return { startIndex, endIndex, quality: 1 }
  const isCodePrefix = word.isPrefix && word.type === 'code' && text.startsWith(word.text)
  return isCodePrefix ? { startIndex, endIndex, quality: PREFIX_QUALITY } : null
}

/** Concatenates terms from `startIndex` until `minLength` is reached or the tokens end. */
export function joinTokens(
  tokens: Token[],
  startIndex: number,
  minLength: number,
): { text: string; endIndex: number } {
  let text = ''
  let endIndex = startIndex
  while (text.length < minLength && endIndex < tokens.length) text += tokens[endIndex++]?.term
  return { text, endIndex }
}
