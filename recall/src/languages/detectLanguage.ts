import { tokenizeText } from '../text/tokenizeText'
import { chinese, japanese, korean } from './eastAsian'
import { english } from './english'
import { french } from './french'
import { german } from './german'
import type { Lexicon } from './lexicon'
import { otherLanguages } from './otherLanguages'
import { spanish } from './spanish'

/** The languages that separate words with spaces. The earlier one wins a tie. */
export const WORD_LEXICONS = [english, spanish, german, french, ...otherLanguages]

// One stop word is no evidence: "hat" is German and "son" is Spanish.
const MIN_EVIDENCE = 2
const QUESTION_WORD_EVIDENCE = 1.5
// A shorter last word may be the start of a word that is still being typed.
const MIN_FINAL_QUESTION_WORD_LENGTH = 6

/** Detects the language of `foldedText` by script or by grammar words. The default is English. */
export function detectLanguage(foldedText: string): Lexicon {
  const terms = tokenizeText(foldedText).map((token) => token.term)
  let best = { lexicon: english, evidence: 0 }
  for (const lexicon of WORD_LEXICONS) {
    const stopWordCount = terms.filter((term) => lexicon.stopWords.has(term)).length
    const evidence = stopWordCount + (hasQuestionWord(terms, lexicon) ? QUESTION_WORD_EVIDENCE : 0)
    if (evidence > best.evidence) best = { lexicon, evidence }
  }
  if (best.evidence >= MIN_EVIDENCE) return best.lexicon

  if (/[\u3041-\u30fa]/.test(foldedText)) return japanese
  if (/[\uac00-\ud7a3]/.test(foldedText)) return korean
  return /[\u3400-\u9fff]/.test(foldedText) ? chinese : english
}

function hasQuestionWord(terms: string[], lexicon: Lexicon): boolean {
  const [firstTerm = '', lastTerm = ''] = [terms[0], terms.at(-1)]
  // "Was" starts English questions as well as German ones.
  const isAmbiguous = lexicon !== english && english.stopWords.has(firstTerm)
  if (lexicon.questionWords.has(firstTerm) && !isAmbiguous) return true
  return lexicon.questionWords.has(lastTerm) && lastTerm.length >= MIN_FINAL_QUESTION_WORD_LENGTH
}
