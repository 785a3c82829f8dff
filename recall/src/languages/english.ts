import { stopwords } from '@orama/stopwords/english'
import { createLexicon } from './lexicon'
import { isPastTense, stemEnglishWord } from './stemEnglishWord'

// "doesn't" is tokenized as "doesn", and typed as "doesnt" too.
const negations = stopwords
  .filter((word) => word.endsWith("n't"))
  .flatMap((word) => [word.slice(0, -2), word.replace("'", '')])
  .filter((word) => word !== 'won')

const AUXILIARY = '(?:do|does|did|have|has|had|are|were)'

export const english = createLexicon({
  language: 'en',
  stemWord: stemEnglishWord,
  isVerbForm: isPastTense,
  stopWords: `${[...stopwords, ...negations].join(' ')} a im ive whats whos wheres whens hows mine much many now currently still ever
    also else just please usually really exactly actually anything something everything anyone
    someone thing things stuff`,
  questionWords: 'what which whose where when why how',
  verbMarkers: 'i we you he she they',
  optionalWords: `put keep leave store stash hide go get take make use find save note write know
    remember remind tell say mention show need call do end live sit stay belong happen come look like list
    size color colour number name brand type kind sort price cost amount dose dosage date day time place
    location spot measurement dimension length width height detail info information idea way tip advice
    long big wide tall far often current usual normal exact correct extra one`,
  linkWords: 'of for to the my our',
  changeWords: `now new moved changed switched swapped replaced updated reset instead anymore
    old longer relocated transferred raised lowered increased decreased reduced rescheduled renewed
 shifted upped doubled halved upgraded`,
  placeWords: `in into inside outside on onto under underneath beneath behind above below beside
    between opposite by near at to`,
  numberPattern: /\b(?:how (?:much|many)|what time|size|number|code|price|cost)\b/,
  ownerPattern: /\bmy (?!.*\w's)/,
  auxiliaries: 'do does did',
  optionalPattern: /(?<=^who )borrowed(?= (?:the|my|our)\b)/,
  wherePattern: /\bwheres?\b|^who (?:has|borrowed) (?:the|my|our)\b/,
  holderPattern: /\b(?:borrowed|lent|loaned|gave|(?:is|are|now) with|has (?:the|my|our))\b/,
  firstTimePattern:
    /\b(?:(?:very )?first time|(?<=\b(?:i|we|my|our|the) )first(?! aid| floor| name)|originally|earliest|at first|first(?=\W*$))\b/,
  lastTimePattern:
    /\b(?:last time|most recent(?:ly)?|latest|(?<=\b(?:i|we|my|our|the) )last|last(?=\W*$))\b/,
  listPattern: new RegExp(
    [
      '\\b(?:all|every\\w*|list)\\b',
      `^(?:what|who(?! has (?:the|my|our) )) ${AUXILIARY}\\b`,
      '^(?:where (?:have|has)|things)\\b',
      "^what(?:'?s| is) (?:in|inside|on)\\b",
      `^(?:what|which) (?:\\w+ )?\\w+[^s\\W]s ${AUXILIARY}\\b`,
      '^what (?:is|am) .* (?:to|for|about|of|into)\\W*$',
    ].join('|'),
  ),
  dates: {
    today: 'today|this (?:morning|afternoon|evening)',
    yesterday: 'yesterday|last night',
    lastWeekend: '(?:last|this past) weekend',
    thisWeek: 'this week',
    lastWeek: 'last week',
    thisMonth: 'this month',
    lastMonth: 'last month',
    thisYear: 'this year',
    lastYear: 'last year',
    ago: 'COUNT UNIT ago',
    trailing: '(?:last|past) COUNT UNIT',
    units: ['days?', 'weeks?', 'months?', 'years?'],
    numerals: 'a|one two three four five six seven eight nine ten'.split(' '),
    seasons: ['spring', 'summer', 'autumn|fall', 'winter'],
    prepositions: '(?:back )?in|on|during|from|of|this',
    previous: 'last',
  },
})
