const NON_ASCII = /[^ -~]/
/** One kana, Han ideograph or Hangul syllable. Folding does not change it, and is slow. */
const FOLDED_CHARACTER = /^[\u3041-\u3096\u30a1-\u30fc\u3400-\u9fff\uac00-\ud7a3]$/

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. The marks of Japanese
// and of Indic scripts distinguish words, so they are kept.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
}
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g')

/** Removes differences of case, accents and character width. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase()
  if (FOLDED_CHARACTER.test(text)) return text
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC')
}
