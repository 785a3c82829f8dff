import { WORD_LEXICONS } from '../languages/detectLanguage'
const VOWELS = 'aeiouy'
/** Latin letters are confusable if they are neighbors here: on the keyboard, or in sound. */
const CONFUSABLE_LETTERS = 'qwertyuiop asdfghjkl zxcvbnm kcsz gj fv dt pb'
const MIN_TYPO_WORD_LENGTH = 4
const MIN_TWO_TYPO_WORD_LENGTH = 7

// Swapped, doubled and omitted letters and confused vowels are typical typos. Other edits more
// often turn one real word into another: "chess" and "chest".
const TYPICAL_EDIT_COST = 1
const OTHER_EDIT_COST = 1.7
const MAX_COST_PER_LETTER = 0.335

export function getMaxEditDistance(word: string): number {
  if (word.length < MIN_TYPO_WORD_LENGTH) return 0
  return word.length < MIN_TWO_TYPO_WORD_LENGTH ? 1 : 2
}

/** Returns how plausible `typed` is as a misspelling of `term`, from 0 (not at all) to 1. */
export function getSpellingSimilarity(typed: string, term: string): number {
  const maxDistance = getMaxEditDistance(typed)
  if (Math.abs(typed.length - term.length) > maxDistance) return 0

  const cost = getEditCost(typed, term)
  const costPerLetter = cost / Math.min(typed.length, term.length)
  const isTypo =
    cost <= Math.max(maxDistance * TYPICAL_EDIT_COST, OTHER_EDIT_COST) &&
    costPerLetter < MAX_COST_PER_LETTER
  return isTypo ? 1 - costPerLetter : 0
}

/** Damerau-Levenshtein distance with a cost for each type of edit. */
function getEditCost(typed: string, term: string): number {
  const width = term.length + 1
  const costs = new Float64Array((typed.length + 1) * width)
  const getCost = (row: number, column: number): number =>
    row < 0 || column < 0 ? Infinity : (costs[row * width + column] ?? Infinity)

  for (let row = 0; row <= typed.length; row++) {
    for (let column = row === 0 ? 1 : 0; column <= term.length; column++) {
      const typedLetter = typed.charAt(row - 1)
      const termLetter = term.charAt(column - 1)
      const isDoubled = typedLetter === typed.charAt(row - 2)
      const isSwapped =
        typedLetter === term.charAt(column - 2) && termLetter === typed.charAt(row - 2)
      costs[row * width + column] = Math.min(
        getCost(row - 1, column - 1) + getSubstitutionCost(typedLetter, termLetter),
        getCost(row, column - 1) + TYPICAL_EDIT_COST,
        getCost(row - 1, column) + (isDoubled ? TYPICAL_EDIT_COST : OTHER_EDIT_COST),
        isSwapped ? getCost(row - 2, column - 2) + TYPICAL_EDIT_COST : Infinity,
      )
    }
  }
  return getCost(typed.length, term.length)
}

function getSubstitutionCost(first: string, second: string): number {
  if (first === second) return 0
  if (VOWELS.includes(first) && VOWELS.includes(second)) return TYPICAL_EDIT_COST
  const isPlausible =
    first > 'z' ||
    CONFUSABLE_LETTERS.includes(first + second) ||
    CONFUSABLE_LETTERS.includes(second + first)
  return isPlausible ? OTHER_EDIT_COST : Infinity
}

// It has no vowel after its first letter, or starts with consonants that start no word.
const ABBREVIATION = /^(?:[a-z][b-df-hj-np-tv-xz]{1,4}|[b-df-hj-np-rtv-z][bcdfgkmpqtv][a-z]{1,4})$/

/**
 * True if one word is an unpronounceable contraction of the other: "appt" and "appointment".
 * A preposition is not one: "at" and "airport".
 */
export function isAbbreviationPair(first: string, second: string): boolean {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first]
  return (
    ABBREVIATION.test(shorter) &&
    !/\d/.test(longer) &&
    !WORD_LEXICONS.some(({ placeWords }) => placeWords.has(shorter)) &&
    new RegExp(`^${[...shorter].join('.*')}`).test(longer)
  )
}

export function getSharedPrefix(first: string, second: string): string {
  let prefix = ''
  for (const letter of first) {
    if (!second.startsWith(letter, prefix.length)) break
    prefix += letter
  }
  return prefix
}
