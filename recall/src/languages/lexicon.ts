import { foldText } from '../text/foldText'

export const RELATIVE_PERIODS = [
  'lastWeekend',
  'today',
  'yesterday',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const
export type RelativePeriod = (typeof RELATIVE_PERIODS)[number]

/** Regular expression sources over folded text. Month and weekday names come from `Intl`. */
export interface DateLexicon extends Record<RelativePeriod, string> {
  /** Contains `COUNT` followed by `UNIT`. */
  ago: string
  /** Contains `COUNT` followed by `UNIT`: the period that ends today. */
  trailing: string
  units: [day: string, week: string, month: string, year: string]
  /** One to ten. */
  numerals: string[]
  /** Spring to winter. */
  seasons: [string, string, string, string]
  /** Words that make a month, season, weekday or year a date: "in", "last". */
  prepositions: string
  previous: string
}

/** The grammar words of one language. It holds no names of things. Patterns match folded text. */
export interface Lexicon {
  language: string
  stemWord(word: string): string
  /** True for an inflected form that can only be a verb. */
  isVerbForm(word: string): boolean
  stopWords: Set<string>
  /** The word after one names the type of the answer, or is the verb: "which bulb", "wo liegt". */
  questionWords: Set<string>
  /** The word after one is a verb. */
  verbMarkers: Set<string>
  /** After one of these come a subject and then its verb: "does Noor wear". */
  auxiliaries: Set<string>
  /** Stems of light verbs and attribute nouns, which a question has and a note leaves out. */
  optionalStems: Set<string>
  /** Words between a noun and its modifier: "key to the shed". */
  linkWords: Set<string>
  /** Stems of the words that mark a note as an update. */
  changeStems: Set<string>
  /** Prepositions of place. */
  placeWords: Set<string>
  /** True if a modifier follows its noun, as in "llave del buzón". */
  isHeadInitial: boolean
  /** True if compound nouns are written as one word. */
  hasClosedCompounds: boolean
  /** Stop words that are not delimited by spaces. */
  particlePattern?: RegExp
  /** Optional words that are not delimited by spaces, or that depend on their context. */
  optionalPattern?: RegExp
  wherePattern?: RegExp
  /** Matches a note that says who has a thing, which answers "where" as a place does. */
  holderPattern?: RegExp
  /** Matches a question whose answer has digits. */
  numberPattern?: RegExp
  /** Matches "my", unless it introduces another owner: "my son's". */
  ownerPattern?: RegExp
  firstTimePattern?: RegExp
  lastTimePattern?: RegExp
  /** Matches a question that may have several answers. */
  listPattern?: RegExp
  dates?: DateLexicon
}

type WordListName = 'questionWords' | 'verbMarkers' | 'auxiliaries' | 'linkWords' | 'placeWords'

/** A lexicon whose word lists are strings of words separated by white space. */
type LexiconSource = Pick<Lexicon, 'language'> &
  Partial<Omit<Lexicon, WordListName | 'stopWords' | 'optionalStems' | 'changeStems'>> &
  Partial<Record<WordListName | 'stopWords' | 'optionalWords' | 'changeWords', string>>

export function createLexicon(source: LexiconSource): Lexicon {
  const { stemWord = (word) => word, stopWords = '', questionWords = '' } = source
  return {
    isVerbForm: () => false,
    isHeadInitial: false,
    hasClosedCompounds: false,
    ...source,
    stemWord,
    stopWords: new Set(splitWords(`${stopWords} ${questionWords}`)),
    questionWords: new Set(splitWords(questionWords)),
    verbMarkers: new Set(splitWords(source.verbMarkers)),
    auxiliaries: new Set(splitWords(source.auxiliaries)),
    optionalStems: new Set(splitWords(source.optionalWords).map(stemWord)),
    linkWords: new Set(splitWords(source.linkWords)),
    changeStems: new Set(splitWords(source.changeWords).map(stemWord)),
    placeWords: new Set(splitWords(source.placeWords)),
  }
}

export function splitWords(words = ''): string[] {
  return foldText(words).split(/\s+/).filter(Boolean)
}
