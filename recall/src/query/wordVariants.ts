import { WORD_LEXICONS } from '../languages/detectLanguage'
import type { Lexicon } from '../languages/lexicon'
import { getIrregularForms } from '../languages/stemEnglishWord'
import { createSuffixTerm, parseSuffixTerm } from '../memoryTerms'
import type { Vocabulary, VocabularyLookup } from '../termIndex'
import type { QueryWord } from './parseWords'
import { getMaxEditDistance, getSharedPrefix, getSpellingSimilarity } from './spelling'

/** How well each term stands for a query word, from 0 to 1. */
export type QualityByTerm = Map<string, number>

export const INFLECTION_QUALITY = 0.95
export const PREFIX_QUALITY = 0.7
const APPROXIMATE_QUALITY = 0.75

const MIN_STEM_LENGTH = 3
const MIN_SHARED_PREFIX_LENGTH = 4
const MIN_COMPOUND_PART_LENGTH = 4

/** Returns the lookup for the spellings, inflections and completions of `word`. */
export function planVariantLookup(word: QueryWord, lexicon: Lexicon): VocabularyLookup {
  const forms = getForms(word.text)
  const prefixes = forms
    .filter((form) => form.length >= MIN_STEM_LENGTH)
    .map((form) => {
      const prefix = getSharedPrefix(form, lexicon.stemWord(form))
      // The stem of "batteries" ends in a letter that "battery" lacks.
      return prefix.length < MIN_STEM_LENGTH
        ? getPrefix(form, MIN_STEM_LENGTH)
        : prefix.replace(/(?<=...)i$/, '')
    })
  if (word.isPrefix) prefixes.push(word.text)
  if (lexicon.hasClosedCompounds && word.text.length >= MIN_COMPOUND_PART_LENGTH) {
    prefixes.push(...getSpellings(word.text).map(createSuffixTerm))
  }
  return { terms: forms, prefixes, misspellings: [] }
}

export function findVariants(
  word: QueryWord,
  lexicon: Lexicon,
  vocabulary: Vocabulary,
): QualityByTerm {
  const spellings = getSpellings(word.text)
  const stems = getForms(word.text).map((form) => lexicon.stemWord(form))
  const { terms, prefixes } = planVariantLookup(word, lexicon)

  const compoundParts = lexicon.hasClosedCompounds ? spellings : []
  const variants = new Map(compoundParts.flatMap((part) => [...findCompounds(part, vocabulary)]))
  for (const term of vocabulary.keys()) {
    if (!terms.includes(term) && !prefixes.some((prefix) => term.startsWith(prefix))) continue
    if (spellings.includes(term)) variants.set(term, 1)
    else if (stems.includes(lexicon.stemWord(term))) variants.set(term, INFLECTION_QUALITY)
    else if (word.isPrefix && term.startsWith(word.text)) variants.set(term, PREFIX_QUALITY)
  }
  return variants
}

/** Returns the lookup for a word of which the library has no variant. */
export function planApproximateLookup(text: string): VocabularyLookup {
  const maxDistance = getMaxEditDistance(text)
  if (maxDistance === 0) return { terms: [], prefixes: [], misspellings: [] }
  return {
    terms: [swapFirstLetters(text)],
    prefixes: [getPrefix(text, MIN_SHARED_PREFIX_LENGTH), createSuffixTerm(text)],
    misspellings: [{ word: text, maxDistance }],
  }
}

/** Finds misspellings, and inflections that the stemmer of `lexicon` does not know. */
export function findApproximateVariants(
  word: QueryWord,
  lexicon: Lexicon,
  vocabulary: Vocabulary,
): QualityByTerm {
  const { text } = word
  if (getMaxEditDistance(text) === 0) return new Map()

  // A search has too few words to show whether its language has closed compounds.
  const variants: QualityByTerm = new Map(word.isPrefix ? findCompounds(text, vocabulary) : [])
  const swappedText = swapFirstLetters(text)
  for (const term of vocabulary.keys()) {
    if ((term[0] !== text[0] && term !== swappedText) || lexicon.stopWords.has(term)) continue
    const inflectionQuality = isLikelyInflection(text, term, lexicon) ? APPROXIMATE_QUALITY : 0
    const quality = Math.max(getSpellingSimilarity(text, term), inflectionQuality)
    if (quality > 0) variants.set(term, quality)
  }
  return variants
}

function isLikelyInflection(text: string, term: string, lexicon: Lexicon): boolean {
  const sharedLength = getSharedPrefix(text, term).length
  if (sharedLength < MIN_SHARED_PREFIX_LENGTH) return false

  const shorterEndingLength = Math.min(text.length, term.length) - sharedLength
  const sharedRatio = sharedLength / Math.max(text.length, term.length)
  if (lexicon.language !== 'en') return shorterEndingLength <= 2 && sharedRatio >= 0.55
  // English is also the default for text whose language is unknown.
  return (
    sharedLength > MIN_SHARED_PREFIX_LENGTH &&
    WORD_LEXICONS.some((other) => other.stemWord(text) === other.stemWord(term))
  )
}

/** Finds the compound words that start or end with `part`. */
function findCompounds(part: string, vocabulary: Vocabulary): QualityByTerm {
  const compounds: QualityByTerm = new Map()
  if (part.length < MIN_COMPOUND_PART_LENGTH) return compounds

  const suffixTerm = createSuffixTerm(part)
  for (const term of vocabulary.keys()) {
    if (term.length < part.length + MIN_COMPOUND_PART_LENGTH) continue
    if (term.startsWith(part)) compounds.set(term, APPROXIMATE_QUALITY)
    if (term.startsWith(suffixTerm)) compounds.set(parseSuffixTerm(term), APPROXIMATE_QUALITY)
  }
  return compounds
}

/** Stemmers other than the English one keep the genitive or plural of a name: "Omas". */
function getForms(text: string): string[] {
  const baseForm = text.replace(/(?<=..[aio])s$/, '')
  return [...new Set([...getSpellings(text), baseForm, ...getIrregularForms(text)])]
}

/** An umlaut is typed as "oe" on a keyboard without it, and is indexed as "o". */
function getSpellings(text: string): string[] {
  const withoutDigraphs = text.replace(/(?<![qg](?=u))([aou])e(?=[^aeiou].|[^aeiousd])/g, '$1')
  return withoutDigraphs === text ? [text] : [text, withoutDigraphs]
}

function swapFirstLetters(text: string): string {
  const [first = '', second = '', ...rest] = text
  return [second, first, ...rest].join('')
}

function getPrefix(text: string, letterCount: number): string {
  return [...text].slice(0, letterCount).join('')
}
