/** Patterns match folded text. */
export interface ParkingPhrases {
  /** A "where" question that has only these words asks for the car. */
  questionWords: string[]
  /** Matches the start of a note that says where the car is. */
  notePattern: RegExp
}

function matchOpenings(...openings: string[]): RegExp {
  return new RegExp(`^(?:${openings.join('|')})`)
}

const GERMAN_PLACE = '(?:in|im|an|am|auf|vor|hinter|neben|bei|beim) '

/** Keyed by language. */
export const PARKING_PHRASES: Partial<Record<string, ParkingPhrases>> = {
  en: {
    questionWords: ['car', 'park', 'parked'],
    notePattern: matchOpenings(
      '(?:i |we |just )*parked\\b(?! (?:the|my|our) (?!car\\b))',
      'parking(?::| spot| level| at | on | in )',
      "(?:left )?(?:the |my |our )?car(?:'s| is)?(?: now)? (?:parked|in|on|at|by|near|behind|outside|opposite) ",
    ),
  },
  es: {
    questionWords: ['coche', 'carro', 'aparque', 'aparcado', 'estacione', 'estacionado'],
    notePattern: matchOpenings(
      '(?:he )?(?:aparque|aparcado|estacione|estacionado)\\b(?! (?:el|la|mi) (?!coche|carro))',
      '(?:deje )?(?:el |mi )?(?:coche|carro)(?: esta)? (?:aparcado|estacionado|en) ',
    ),
  },
  de: {
    questionWords: ['auto', 'geparkt', 'parke', 'parkt'],
    notePattern: matchOpenings(
      `(?:ich |habe? )*(?:(?:das |mein )?auto )?(?:${GERMAN_PLACE}.{1,60} )?geparkt\\b`,
      `(?:das |mein )?auto(?: steht| ist| parkt)?(?: jetzt)? ${GERMAN_PLACE}`,
    ),
  },
  fr: {
    // Without its accent "garé" is also the station, so it is left out.
    questionWords: ['voiture', 'garee'],
    notePattern: matchOpenings(
      '(?:je suis |je me suis )?garee? (?:a|au|dans|devant|derriere|rue|niveau) ',
      '(?:la |ma )?voiture(?: est)? (?:garee|a la|au|dans|devant|derriere) ',
    ),
  },
}
