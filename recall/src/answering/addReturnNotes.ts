import type { Lexicon } from '../languages/lexicon'
import { LOAN_PHRASES, type LoanPhrases } from '../languages/loanPhrases'
import type { QuestionQuery } from '../query/parseQuery'
import { parseWords } from '../query/parseWords'
import { resolveQuery } from '../query/resolveQuery'
import { compareByRecency, type MemoryMatch } from '../ranking/matchMemory'
import type { TermIndex } from '../termIndex'
import { getDistinctSourceTokens } from './memoryFeatures'
import { isNameOfThing } from './phraseContext'
import { retrieveMatches } from './retrieveMatches'

/**
 * "Ravi returned the drill" shares no word with "What have I lent?". If `question` asks for a list
 * of loans, this inserts after each of `sources` the later note that ends it.
 */
export async function addReturnNotes(
  index: TermIndex,
  sources: MemoryMatch[],
  { lexicon, words, selection }: QuestionQuery,
): Promise<MemoryMatch[]> {
  const phrases = LOAN_PHRASES[lexicon.language]
  if (!phrases || selection !== 'all') return sources
  if (!words.some(({ text }) => phrases.loanWordPattern.test(text))) return sources

  const returnWords = parseWords(phrases.returnWords.join(', '), lexicon)
  const query = await resolveQuery(index, { lexicon, words: returnWords })
  const notes = (await retrieveMatches(index, query, 'current', null)).sort(compareByRecency)
  return sources.flatMap((loan) => {
    const returnNote = notes.find((note) => isReturnOf(note, loan, lexicon, phrases))
    return returnNote ? [loan, returnNote] : [loan]
  })
}

/** True if the later `note` repeats two of the loan's nouns, or repeats one and has no other. */
function isReturnOf(
  note: MemoryMatch,
  loan: MemoryMatch,
  lexicon: Lexicon,
  { returnWords }: LoanPhrases,
): boolean {
  function getNounStems(match: MemoryMatch): string[] {
    return getDistinctSourceTokens(match)
      .filter(({ term }) => isNameOfThing(term, lexicon) && !returnWords.includes(term))
      .map(({ term }) => lexicon.stemWord(term))
  }

  if (note.time <= loan.time) return false
  const [noteStems, loanStems] = [getNounStems(note), getNounStems(loan)]
  const sharedCount = noteStems.filter((stem) => loanStems.includes(stem)).length
  return sharedCount >= 2 || (sharedCount === 1 && noteStems.length === 1)
}
