import { stemmer } from '@orama/stemmers/spanish'
import { createLexicon } from './lexicon'

export const spanish = createLexicon({
  language: 'es',
  stemWord: stemmer,
  // The published list contains nouns such as "cuenta" and "trabajo".
  stopWords: `a al algo ante con de del desde e el ella ellas ellos en entre era eran es esa ese eso
    esta estaba estaban estan este esto estos estas fue fueron ha han has hasta hay he hemos la las le
    les lo los mas me mi mis muy ni no nos nuestra nuestras nuestro nuestros o otra otro para pero
    por se si sin sobre son su sus te tengo tenemos tiene tienen toda todas todo todos tu tus un una
    unas unos y ya yo ahora cosa cosas`,
  questionWords:
    'qué cuál cuáles quién quiénes dónde adónde cuándo cómo cuánto cuánta cuántos cuántas',
  verbMarkers: 'he ha hemos han yo le les me se',
  optionalWords: `poner puse puso pusimos guardar dejar esconder quedar llamar usar usa uso usamos llevar saber sé
    decir dijo hacer hice ir fui fuimos anotar necesitar talla tamaño color número nombre marca tipo
    precio costar cuesta fecha día hora lugar medida dosis`,
  linkWords: 'de del la el los las mi para',
  changeWords:
    'ahora nuevo nueva nuevos nuevas cambié cambió cambiamos cambiaron moví movimos pasé',
  placeWords: 'en dentro debajo detrás encima junto a al',
  isHeadInitial: true,
  numberPattern: /\b(?:cuant[oa]s?|talla|numero|codigo|precio)\b/,
  wherePattern: /\b(?:a)?donde\b/,
  firstTimePattern: /\bprimera vez\b/,
  lastTimePattern: /\bultima vez\b/,
  listPattern: /\b(?:tod[oa]s?|cuales|quienes)\b|^\W*que (?:les?|he|hemos|\w{3,}s)\b/,
  dates: {
    today: 'hoy',
    yesterday: 'ayer|anoche',
    lastWeekend: 'fin de semana pasado',
    thisWeek: 'esta semana',
    lastWeek: 'semana pasada',
    thisMonth: 'este mes',
    lastMonth: 'mes pasado',
    thisYear: 'este ano',
    lastYear: 'ano pasado',
    ago: 'hace COUNT UNIT',
    trailing: 'ultim[oa]s COUNT UNIT',
    units: ['dias?', 'semanas?', 'mes|meses', 'anos?'],
    numerals: 'una? dos tres cuatro cinco seis siete ocho nueve diez'.split(' '),
    seasons: ['primavera', 'verano', 'otono', 'invierno'],
    prepositions: 'en|durante|est[ea]',
    previous: 'pasad[oa]',
  },
})
