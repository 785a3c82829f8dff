import { WORD_LEXICONS } from '../languages/detectLanguage'
import { isHiragana } from '../languages/eastAsian'
import type { Lexicon } from '../languages/lexicon'
import { tokenizeText, type Token } from '../text/tokenizeText'
import { getSpellingSimilarity } from './spelling'

/**
 * How much it matters that a memory lacks the word.
 * - `subject`: it names the thing that is asked about.
 * - `verb`, `answerType`: "where did I *plant*", "which *bulb*". Notes often word these differently.
 * - `optional`: a light verb or an attribute noun, such as "put" or "size".
 */
export type WordRole = 'subject' | 'verb' | 'answerType' | 'optional'

export interface QueryWord {
  /** Folded. A code has no separators. */
  text: string
  type: 'word' | 'code' | 'character'
  role: WordRole
  isStopWord: boolean
  isPossessive: boolean
  /** True if the user may still be typing it. */
  isPrefix: boolean
  /** What separates it from the previous content word: nothing, white space, link words or more. */
  link: 'attached' | 'adjacent' | 'linked' | 'none'
}

interface Neighbors {
  previous: Token | undefined
  next: Token | undefined
}

// Auxiliaries that are also nouns or names: "can opener", "Will".
const AMBIGUOUS_AUXILIARIES = new Set(['can', 'will', 'may'])

/** Splits `foldedText` into words, stop words included, and gives each its role. */
export function parseWords(foldedText: string, lexicon: Lexicon): QueryWord[] {
  const tokens = joinCodeTokens(tokenizeText(foldedText), foldedText)
  const contentText = blankMatches(foldedText, lexicon.particlePattern)
  const requiredText = blankMatches(foldedText, lexicon.optionalPattern)
  const hasGrammar = tokens.some(({ term }) => lexicon.stopWords.has(term))

  let pendingLink: QueryWord['link'] = 'none'
  const words = tokens.map((token, index): QueryWord => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]]
    const gap = foldedText.slice(previous?.end ?? 0, token.start)
    if (/[,.;:!?。、]/.test(gap)) pendingLink = 'none'
    const link = pendingLink === 'adjacent' && gap === '' ? 'attached' : pendingLink

    const isStopWord =
      contentText[token.start] === ' ' ||
      isJapaneseParticle(token, { previous, next }) ||
      isGrammarWord(token, { previous, next }, lexicon)
    const isLinkWord = lexicon.linkWords.has(token.term)
    if (!isStopWord) pendingLink = 'adjacent'
    else pendingLink = isLinkWord && pendingLink !== 'none' ? 'linked' : 'none'

    const type = token.type === 'number' ? 'code' : token.type
    const role =
      requiredText[token.start] === ' '
        ? 'optional'
        : getRole(token, { previous, next }, lexicon, hasGrammar)
    return {
      text: token.term,
      type,
      role,
      isStopWord,
      isPrefix: false,
      isPossessive: token.isPossessive,
      link,
    }
  })
  const verb = findMainVerb(words, lexicon)
  return words.map((word) => (word === verb ? { ...word, role: 'verb' } : word))
}

/** Replaces the matches of `pattern` by spaces, so that offsets stay valid. */
function blankMatches(text: string, pattern: RegExp | undefined): string {
  return pattern ? text.replace(pattern, (match) => ' '.repeat(match.length)) : text
}

/** Finds "wear" in "does Noor wear": the last word of the phrase after an auxiliary. */
function findMainVerb(
  words: QueryWord[],
  { auxiliaries, verbMarkers }: Lexicon,
): QueryWord | undefined {
  const auxiliaryIndex = words.findIndex((word) => auxiliaries.has(word.text))
  if (auxiliaryIndex === -1 || verbMarkers.has(words[auxiliaryIndex + 1]?.text ?? ''))
    return undefined

  const [, ...rest] = words.slice(auxiliaryIndex).filter((word) => !word.isStopWord)
  const endIndex = rest.findIndex((word) => word.link !== 'adjacent')
  const phrase = endIndex === -1 ? rest : rest.slice(0, endIndex)
  return phrase.every((word) => word.role === 'subject' && word.type === 'word')
    ? phrase.at(-1)
    : undefined
}

/** Joins each run of tokens that has a digit and no white space into one `number` token. */
function joinCodeTokens(tokens: Token[], text: string): Token[] {
  const runs: [Token, ...Token[]][] = []
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1]
    const continuesRun =
      previous !== undefined &&
      previous.type !== 'character' &&
      token.type !== 'character' &&
      /^\S?$/.test(text.slice(previous.end, token.start))
    if (continuesRun) runs.at(-1)?.push(token)
    else runs.push([token])
  })

  return runs.flatMap((run): Token[] => {
    if (!run.some((token) => token.type === 'number')) return run
    const term = run.map((token) => token.term).join('')
    return [{ ...run[0], type: 'number', term, end: (run.at(-1) ?? run[0]).end }]
  })
}

/** A lone hiragana between other scripts is a particle or an inflection. */
function isJapaneseParticle(token: Token, { previous, next }: Neighbors): boolean {
  const neighbors = `${previous?.term ?? ''}${next?.term ?? ''}`
  return isHiragana(token.term) && !isHiragana(neighbors)
}

function isGrammarWord(
  { term }: Token,
  { previous, next }: Neighbors,
  { stopWords, questionWords, verbMarkers }: Lexicon,
): boolean {
  if (!stopWords.has(term)) return false
  if (!AMBIGUOUS_AUXILIARIES.has(term)) return true
  const previousTerm = previous?.term ?? ''
  return (
    questionWords.has(previousTerm) ||
    verbMarkers.has(previousTerm) ||
    verbMarkers.has(next?.term ?? '')
  )
}

function isMisspelledQuestionWord(term: string, { questionWords }: Lexicon): boolean {
  return [...questionWords].some((questionWord) => getSpellingSimilarity(term, questionWord) > 0)
}

function getRole(
  { type, term }: Token,
  { previous, next }: Neighbors,
  lexicon: Lexicon,
  hasGrammar: boolean,
): WordRole {
  if (type === 'number') return 'subject'
  if (lexicon.optionalStems.has(lexicon.stemWord(term))) return 'optional'
  if (!previous && isMisspelledQuestionWord(term, lexicon)) return 'optional'
  // Without grammar words the language is a guess, and `term` may be a stop word of another one.
  if (!hasGrammar && WORD_LEXICONS.some(({ stopWords }) => stopWords.has(term))) return 'optional'
  // "What's" is followed by the subject.
  if (previous && lexicon.questionWords.has(previous.term) && !previous.isPossessive)
    return 'answerType'
  if (!next && previous && lexicon.isVerbForm(term)) return 'verb'
  return lexicon.verbMarkers.has(previous?.term ?? '') ? 'verb' : 'subject'
}
