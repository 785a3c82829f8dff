import { stemmer } from '@orama/stemmers/german'
import { stopwords } from '@orama/stopwords/german'
import { createLexicon } from './lexicon'

// Snowball leaves the affixes of participles and the third person: "gekauft", "kauft".
const PARTICIPLE = /^(?:(?:ab|an|auf|aus|ein|um|weg)?ge|ver)(.{3,}?)(?:e?t|en)$/
const THIRD_PERSON_ENDING = /(?<=.{3}[^aeiou])e?t$/

export const german = createLexicon({
  language: 'de',
  stemWord: (word) => stemmer(word.replace(PARTICIPLE, '$1')).replace(THIRD_PERSON_ENDING, ''),
  isVerbForm: (word) => PARTICIPLE.test(word),
  stopWords: `${stopwords.join(' ')} unsere unserem unseren unserer beim viele nochmal eigentlich
    gerade fuer fürs ueber wurde sachen`,
  questionWords: 'was welche welcher welches welchen welchem wer wem wen wo wohin wann warum wie',
  optionalWords: `liegen legen stehen stellen stecken verstecken lassen tun getan finden heißen lauten
    brauchen nehmen nimmt geben gibt machen sagen wissen speichern notieren größe groesse farbe nummer name marke
    sorte preis kosten dosis datum tag uhrzeit ort maße lang groß breit oft`,
  linkWords: 'von vom für fürs der des den die das zum zur',
  changeWords: 'jetzt neu neue neuer neues neuen geändert gewechselt umgeräumt verlegt statt nun',
  placeWords: 'in im ins an am vor unter hinter auf neben zwischen bei beim',
  hasClosedCompounds: true,
  numberPattern: /\bwie ?viel|(?:grosse|nummer|code|preis)\b/,
  wherePattern: /\bwo(?:hin)?\b/,
  holderPattern: /\b(?:(?:aus)?geliehen|verliehen|gegeben)\b/,
  firstTimePattern: /\b(?:ersten? mal|zuerst)\b/,
  lastTimePattern: /\b(?:letzte[ns]? mal|zuletzt)\b/,
  listPattern: /\balles?\b|^was (?:habe|haben|hat)\b|^welche \w+ (?:haben|habe|sind|gibt)\b/,
  dates: {
    today: 'heute',
    yesterday: 'gestern',
    lastWeekend: '(?:letzte|vergangene)[sn] wochenende',
    thisWeek: 'dieser? woche',
    lastWeek: '(?:letzte|vergangene)[rn]? woche',
    thisMonth: 'diese[nm] monat',
    lastMonth: '(?:letzte|vergangene)[nm] monat',
    thisYear: 'diese[sm] jahr',
    lastYear: '(?:letzte|vergangene)[snm] jahr',
    ago: 'vor COUNT UNIT',
    trailing: 'letzten COUNT UNIT',
    units: ['tag(?:en?)?', 'wochen?', 'monat(?:en?)?', 'jahr(?:en?)?'],
    numerals: 'eine[mr] zwei drei vier funf sechs sieben acht neun zehn'.split(' '),
    seasons: ['fruhling|fruhjahr', 'sommer', 'herbst', 'winter'],
    prepositions: 'im|am|vom|diese[nm]',
    previous: '(?:letzte|vergangene)[nsm]',
  },
})
