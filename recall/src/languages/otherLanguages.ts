import { stemmer as stemDutchWord } from '@orama/stemmers/dutch'
import { stemmer as stemItalianWord } from '@orama/stemmers/italian'
import { stemmer as stemPortugueseWord } from '@orama/stemmers/portuguese'
import { stemmer as stemRussianWord } from '@orama/stemmers/russian'
import { stopwords as dutchStopWords } from '@orama/stopwords/dutch'
import { stopwords as hindiStopWords } from '@orama/stopwords/indian'
import { stopwords as italianStopWords } from '@orama/stopwords/italian'
import { stopwords as portugueseStopWords } from '@orama/stopwords/portuguese'
import { stopwords as russianStopWords } from '@orama/stopwords/russian'
import { stopwords as swedishStopWords } from '@orama/stopwords/swedish'
import { createLexicon } from './lexicon'

/** Languages without date phrases. Those without a stemmer match inflections by shared prefix. */
export const otherLanguages = [
  createLexicon({
    language: 'it',
    stemWord: stemItalianWord,
    stopWords: italianStopWords.join(' '),
    questionWords: 'cosa che quale qual quali chi quando quanto quanti',
    verbMarkers: 'ho abbiamo si',
    optionalWords: 'messo lasciato chiama numero nome taglia',
    linkWords: 'di del della dello dei delle dell',
    changeWords: 'adesso nuovo nuova spostato cambiato',
    isHeadInitial: true,
  }),
  createLexicon({
    language: 'pt',
    stemWord: stemPortugueseWord,
    stopWords: portugueseStopWords.join(' '),
    questionWords: 'que qual quais quem onde cadê quando como quanto quantos',
    verbMarkers: 'eu se',
    optionalWords: 'guardar deixar coloquei ficar chamar número nome tamanho',
    linkWords: 'de do da dos das',
    changeWords: 'agora novo nova mudei mudou troquei',
    isHeadInitial: true,
  }),
  createLexicon({
    language: 'nl',
    stemWord: stemDutchWord,
    stopWords: `${dutchStopWords.join(' ')} we onze`,
    questionWords: 'wat welke welk wie waar wanneer hoe hoeveel',
    optionalWords: 'ligt liggen staat staan gelegd nummer naam maat',
    hasClosedCompounds: true,
  }),
  createLexicon({
    language: 'sv',
    stopWords: swedishStopWords.join(' '),
    questionWords: 'vad vilken vilket vem var när hur',
    hasClosedCompounds: true,
  }),
  createLexicon({
    language: 'ru',
    stemWord: stemRussianWord,
    stopWords: `${russianStopWords.join(' ')} мои наш наши`,
    questionWords: 'что какой какая какие кто кому где куда когда как сколько',
    verbMarkers: 'я мы',
    changeWords: 'теперь новый новая',
    isHeadInitial: true,
  }),
  createLexicon({
    language: 'pl',
    stopWords: 'jest są w na do od z o i się to mój moja moje mam ma dla',
    questionWords: 'co jaki jaka jakie który kto komu gdzie kiedy jak ile',
    isHeadInitial: true,
  }),
  createLexicon({
    language: 'tr',
    stopWords: 'bir bu ve ile için mi mu benim bizim var',
    questionWords: 'ne nedir neydi hangi kime nerede nereye nasıl kaç',
  }),
  createLexicon({
    language: 'hi',
    stopWords: `${hindiStopWords.join(' ')} मेरा मेरी मेरे मैंने`,
    questionWords: 'क्या कौन कहाँ कहां कब कैसे कितना',
    optionalWords: 'रखा रखी रखे',
  }),
  ...Object.entries({
    ar: 'أين ما ماذا متى كم',
    cs: 'kde kdy kdo jaký jaká kolik',
    da: 'hvor hvad hva hvem hvornår hvilken',
    el: 'πού τι πότε ποιος ποιο πόσο',
    fi: 'missä mikä mitä kuka milloin',
    he: 'איפה מה מי מתי כמה',
    id: 'mana dimana apa siapa kapan berapa',
    ro: 'unde când cât',
    uk: 'де що хто коли який скільки',
    vi: 'đâu gì nào',
  }).map(([language, questionWords]) => createLexicon({ language, questionWords })),
]
