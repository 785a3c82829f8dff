import { detectLanguage } from '../languages/detectLanguage'
import type { QuestionQuery } from '../query/parseQuery'
import { parseWords, type QueryWord } from '../query/parseWords'
import { foldText } from '../text/foldText'
import { isNameOfThing } from './phraseContext'

const MAX_TOPIC_WORD_COUNT = 6

/** Returns the question that a note answers: one for its first noun phrase. */
export function parseTopic(text: string): QuestionQuery {
  const foldedText = foldText(text)
  const lexicon = detectLanguage(foldedText)
  const words = parseWords(foldedText, lexicon)

  const topicWords: QueryWord[] = []
  for (const word of words.filter(({ isStopWord }) => !isStopWord)) {
    const namesThing = isNameOfThing(word.text, lexicon)
    const joinsPhrase = word.link === 'linked' ? lexicon.isHeadInitial : word.link !== 'none'
    if (topicWords.length > 0 && !(namesThing && joinsPhrase)) break
    if (namesThing) topicWords.push({ ...word, role: 'subject' })
  }

  return {
    lexicon,
    words: topicWords.slice(0, MAX_TOPIC_WORD_COUNT),
    dateRange: null,
    selection: 'current',
    expectedValue: null,
    isAboutUser: false,
  }
}
