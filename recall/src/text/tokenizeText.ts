import { foldText } from './foldText'

export interface TextRange {
  start: number
  end: number
}

export interface Token extends TextRange {
  /** `character` is one character of a script that is indexed by characters and their pairs. */
  type: 'word' | 'number' | 'character'
  /** The folded text. */
  term: string
  /** True for "Noor" in "Noor's". The ending is not a token. */
  isPossessive: boolean
}

const MAX_TERM_LENGTH = 40

// Thai, Lao, kana, Han and Hangul. A kana includes its voicing mark, and a syllable its jamo.
const CHARACTER =
  '[\\u0e01-\\u0e3a\\u0e40-\\u0e4e\\u0e81-\\u0ecd\\u1100-\\u115f\\u3005\\u3041-\\u3096\\u30a1-\\u30fa' +
  '\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3\\uf900-\\ufaff\\uff66-\\uff9d\\u{20000}-\\u{323af}]'
const CHARACTER_SUFFIX = '[\\u3099\\u309a\\u1160-\\u11ff\\uff9e\\uff9f]*'
const DIGITS = '\\p{Nd}+'
const TOKEN_PATTERN = new RegExp(
  `(${DIGITS}(?:[.,]${DIGITS})*)|(${CHARACTER}${CHARACTER_SUFFIX})|` +
    `\\p{L}(?:[a-z]|(?!${CHARACTER})[\\p{L}\\p{M}])*`,
  'gu',
)
/** Most words match this, and need neither folding nor a match object, which is slow to create. */
const PLAIN_WORD_PATTERN = /[a-z]+(?=[ .,]|$)/y

/** Splits `text` at separators and between letters and digits. Offsets refer to `text`. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = []
  let offset = 0
  while (offset < text.length) {
    offset = text[offset] === ' ' ? offset + 1 : appendNextTokens(tokens, text, offset)
  }
  return tokens
}

/** Appends the first word, character or number from `offset` on, and returns the offset of its end. */
function appendNextTokens(tokens: Token[], text: string, offset: number): number {
  PLAIN_WORD_PATTERN.lastIndex = offset
  if (PLAIN_WORD_PATTERN.test(text)) {
    const word = text.slice(offset, PLAIN_WORD_PATTERN.lastIndex)
    tokens.push(createToken('word', word, offset, word))
    return offset + word.length
  }

  TOKEN_PATTERN.lastIndex = offset
  const match = TOKEN_PATTERN.exec(text)
  if (!match) return text.length
  const [source, number, character] = match
  const previous = tokens.at(-1)
  if (number) {
    tokens.push(...splitNumber(number, match.index))
  } else if (character) {
    tokens.push(createToken('character', source, match.index))
  } else if (previous && isClitic(text, match, previous)) {
    previous.isPossessive = source.toLowerCase() === 's'
  } else {
    tokens.push(createToken('word', source, match.index))
  }
  return match.index + source.length
}

function createToken(
  type: Token['type'],
  source: string,
  start: number,
  folded = foldText(source),
): Token {
  const term =
    folded.length > MAX_TERM_LENGTH ? [...folded].slice(0, MAX_TERM_LENGTH).join('') : folded
  return { type, term, start, end: start + source.length, isPossessive: false }
}

const CLITIC = /^(?:s|t|d|m|ll|re|ve)$/i

/** True for the ending of "Noor's" or "we've". */
function isClitic(text: string, match: RegExpExecArray, previous: Token): boolean {
  return (
    previous.end === match.index - 1 &&
    "'’".includes(text.charAt(previous.end)) &&
    CLITIC.test(match[0])
  )
}

const DECIMAL_NUMBER = /^\d+(?:(?:,\d{3})*\.|(?:\.\d{3})*,)\d{1,2}$/

/** Splits at group separators and keeps a decimal point, so that 26.80 differs from 2680. */
function splitNumber(number: string, start: number): Token[] {
  const groups = number.split(/[.,]/)
  if (DECIMAL_NUMBER.test(number)) groups.push(groups.splice(-2).join('.'))

  let offset = start
  return groups.map((group) => {
    const token = createToken('number', group, offset)
    offset = token.end + 1
    return token
  })
}
