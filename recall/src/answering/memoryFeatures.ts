import { getWeekdayNames } from '../dates/calendarNames'
import type { Lexicon } from '../languages/lexicon'
import type { QuestionQuery } from '../query/parseQuery'
import type { MemoryMatch } from '../ranking/matchMemory'
import { foldText } from '../text/foldText'
import { isSourceField, type Passage } from '../text/getPassages'
import type { Token } from '../text/tokenizeText'

function getSourcePassages({ passages }: MemoryMatch): Passage[] {
  return passages.filter(({ field }) => isSourceField(field))
}

// One memory is compared with every other match, and can have thousands of tokens.
const distinctTokenCache = new WeakMap<MemoryMatch, Token[]>()

/** Returns one token for each distinct term of the fields that no model wrote. */
export function getDistinctSourceTokens(match: MemoryMatch): Token[] {
  const cachedTokens = distinctTokenCache.get(match)
  if (cachedTokens) return cachedTokens

  const tokensByTerm = new Map<string, Token>()
  for (const { tokens } of getSourcePassages(match)) {
    for (const token of tokens) tokensByTerm.set(token.term, token)
  }
  const distinctTokens = [...tokensByTerm.values()]
  distinctTokenCache.set(match, distinctTokens)
  return distinctTokens
}

export function hasChangeWord(match: MemoryMatch, { changeStems, stemWord }: Lexicon): boolean {
  return getDistinctSourceTokens(match).some(({ term }) => changeStems.has(stemWord(term)))
}

/** False if the question asks for a place or a number and the memory states none. */
export function hasExpectedValue(match: MemoryMatch, question: QuestionQuery): boolean {
  if (question.expectedValue === 'place') return statesPlace(match, question.lexicon)
  return question.expectedValue !== 'number' || statesNumber(match)
}

export function statesValue(match: MemoryMatch, lexicon: Lexicon): boolean {
  return statesNumber(match) || getValueFormats(match, lexicon).size > 0
}

function statesNumber(match: MemoryMatch): boolean {
  return getDistinctSourceTokens(match).some(({ type }) => type === 'number')
}

function statesPlace(match: MemoryMatch, { placeWords, holderPattern }: Lexicon): boolean {
  const { placeName, hasPhoto, text } = match.memory
  return (
    placeName !== null ||
    hasPhoto ||
    /[:=>→]/.test(text ?? '') ||
    getDistinctSourceTokens(match).some(({ term }) => placeWords.has(term)) ||
    Boolean(holderPattern?.test(foldText(text ?? '')))
  )
}

export function hasSameValueFormat(
  first: MemoryMatch,
  second: MemoryMatch,
  lexicon: Lexicon,
): boolean {
  const firstFormats = getValueFormats(first, lexicon)
  return [...getValueFormats(second, lexicon)].some((format) => firstFormats.has(format))
}

const VALUE_PATTERN =
  /[$€£¥#]?(?:\b[a-z]+[-!#@_]?)?\d(?:[a-z\d]|[-.,:/](?=[a-z\d]))*(?: ?[$€£¥%円元원]| [a-z]+)?/g
const MIN_DISTINCTIVE_DIGIT_COUNT = 3

/** Returns the formats of the values in a memory: "4417" and "9026" share one, as do two doses. */
function getValueFormats(match: MemoryMatch, lexicon: Lexicon): Set<string> {
  const text = foldText(
    getSourcePassages(match)
      .map((passage) => passage.text)
      .join('\n'),
  )
  const formats = new Set(
    (text.match(VALUE_PATTERN) ?? []).flatMap((value) => getFormats(value, lexicon)),
  )
  if (getWeekdayNames(lexicon.language).some((name) => text.includes(name))) formats.add('weekday')
  return formats
}

function getFormats(valueWithUnit: string, { stopWords }: Lexicon): string[] {
  if (/[$€£¥円元원]/.test(valueWithUnit)) return ['money']
  if (/^\d\d?(?::\d\d|(?:\.\d\d)? ?[ap]m\b)/.test(valueWithUnit)) return ['time']

  const [value = ''] = valueWithUnit.split(' ')
  const unit = /^[\d.,]+ ?([a-z%]+)/.exec(valueWithUnit)?.[1]
  const formats = unit && !stopWords.has(unit) ? [`unit ${unit}`] : []
  if (/^[a-z]/.test(value)) return [...formats, 'code']
  const digitPattern = value.replace(/\d/g, '9')
  return value.length >= MIN_DISTINCTIVE_DIGIT_COUNT ? [...formats, digitPattern] : formats
}
