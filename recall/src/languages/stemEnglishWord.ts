import { stemmer } from '@orama/stemmers/english'
import { splitWords } from './lexicon'

// Forms that are also common nouns ("saw", "bit", "rose", "ground") are left out.
const IRREGULAR_VERBS = `
  become/became begin/began/begun bend/bent bite/bitten bleed/bled blow/blew/blown
  break/broke/broken bring/brought build/built burn/burnt buy/bought catch/caught
  choose/chose/chosen come/came deal/dealt dig/dug do/done draw/drew/drawn drink/drank/drunk
  drive/drove/driven eat/ate/eaten fall/fell/fallen feed/fed feel/felt fight/fought find/found
  fly/flew/flown/flies forget/forgot/forgotten freeze/froze/frozen get/got/gotten give/gave/given
  go/went/gone/goes grow/grew/grown hang/hung hear/heard hide/hid/hidden hold/held keep/kept
  know/knew/known lay/laid learn/learnt leave/left lend/lent lose/lost make/made mean/meant
  meet/met pay/paid ride/rode/ridden run/ran say/said see/seen sell/sold send/sent sing/sang/sung
  sit/sat sleep/slept speak/spoke/spoken spend/spent stand/stood steal/stole/stolen stick/stuck
  swim/swam/swum take/took/taken teach/taught tear/tore/torn tell/told think/thought
  throw/threw/thrown try/tried/tries wake/woke wear/wore/worn win/won write/wrote/written`
const IRREGULAR_NOUNS = `
  child/children foot/feet half/halves knife/knives loaf/loaves man/men mouse/mice person/people
  scarf/scarves shelf/shelves tooth/teeth wife/wives woman/women`

const VERB_BASE_FORMS = parseBaseForms(IRREGULAR_VERBS)
const BASE_FORMS = new Map([...VERB_BASE_FORMS, ...parseBaseForms(IRREGULAR_NOUNS)])

function parseBaseForms(entries: string): Map<string, string> {
  return new Map(
    splitWords(entries).flatMap((entry) => {
      const [baseForm = '', ...forms] = entry.split('/')
      return forms.map((form) => [form, baseForm] as const)
    }),
  )
}

export function stemEnglishWord(word: string): string {
  // Porter's stem of "allergy" ends in a letter that the stem of "allergic" lacks.
  return stemmer(BASE_FORMS.get(word) ?? word).replace(/(?<=...[gm])i$/, '')
}

export function isPastTense(word: string): boolean {
  return /^[a-z]{2,}[^e]ed$/.test(word) || VERB_BASE_FORMS.has(word)
}

/** Returns the forms of `word` that a lookup of its stem as a prefix would miss. */
export function getIrregularForms(word: string): string[] {
  return FORMS_BY_STEM.get(stemEnglishWord(word)) ?? []
}

const FORMS_BY_STEM = new Map<string, string[]>()
for (const [form, baseForm] of BASE_FORMS) {
  const stem = stemmer(baseForm)
  FORMS_BY_STEM.set(stem, [...(FORMS_BY_STEM.get(stem) ?? [baseForm]), form])
}
