import { stemmer } from '@orama/stemmers/french'
import { stopwords } from '@orama/stopwords/french'
import { createLexicon } from './lexicon'

export const french = createLexicon({
  language: 'fr',
  // The stemmer recognizes a feminine participle only by its accent, which folding removes.
  stemWord: (word) => stemmer(word.replace(/ees?$/, 'e')),
  stopWords: `${stopwords.join(' ')} chez déjà tout tous toutes maintenant chose choses`,
  questionWords: 'que quoi quel quelle quels quelles qui où quand pourquoi comment combien',
  verbMarkers: 'je ai on nous avons',
  optionalWords: `mettre mis ranger laisser cacher garder trouver appeler appelle utiliser faire fait
    faut dire dit savoir sais noter enregistrer taille pointure couleur numéro nom marque type prix
    coûter date jour heure endroit dimension dose liste`,
  linkWords: 'de du des d la le l les mon ma pour',
  changeWords: 'maintenant désormais nouveau nouvel nouvelle changé déplacé déplacée remplacé',
  placeWords: 'dans sous derrière sur chez à au',
  isHeadInitial: true,
  numberPattern: /\b(?:combien|taille|numero|code|prix)\b/,
  wherePattern: /^\W*ou\b|\bou\W*$/,
  firstTimePattern: /\bpremiere fois\b/,
  lastTimePattern: /\bderniere fois\b/,
  listPattern: /\b(?:tout ce|tous|toutes|quels|quelles)\b|^qu'(?:est-ce qu|ai|a)/,
  dates: {
    today: "aujourd'hui",
    yesterday: 'hier',
    lastWeekend: 'week-?end dernier',
    thisWeek: 'cette semaine',
    lastWeek: 'semaine (?:derniere|passee)',
    thisMonth: 'ce mois(?:-ci)?',
    lastMonth: 'mois (?:dernier|passe)',
    thisYear: 'cette annee',
    lastYear: 'annee (?:derniere|passee)|an dernier',
    ago: 'il y a COUNT UNIT',
    trailing: 'COUNT dernier(?:e?s) UNIT',
    units: ['jours?', 'semaines?', 'mois', 'ans?|annees?'],
    numerals: 'une? deux trois quatre cinq six sept huit neuf dix'.split(' '),
    seasons: ['printemps', 'ete', 'automne', 'hiver'],
    prepositions: 'en|au|pendant|cet?',
    previous: 'dernier|passe',
  },
})
