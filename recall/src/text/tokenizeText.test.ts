import { expect, test } from 'vitest'
import { tokenizeText } from './tokenizeText'

test.each([
  ['folds case and accents', 'ÉCHARPE Straße Łódź', ['echarpe', 'strasse', 'lodz']],
  ['folds decomposed accents', 'e\u0301charpe', ['echarpe']],
  ['keeps Japanese voicing marks', 'かぎ ｶｷﾞ', ['か', 'ぎ', 'カ', 'ギ']],
  ['keeps Hindi vowel signs', 'किताब', ['किताब']],
  ['splits at punctuation', 'keys/wallet', ['keys', 'wallet']],
  ['drops a possessive ending', 'Noor’s', ['noor']],
  ['splits letters from digits', 'QX7-48213', ['qx', '7', '48213']],
  ['splits Latin from Han', 'wifi密码', ['wifi', '密', '码']],
  ['keeps decimals', '26,80 1,234.50', ['26.80', '1', '234.50']],
  ['splits a dotted phone number', '06.12.34', ['06', '12', '34']],
])('%s', (_case, text, expectedTerms) => {
  expect(tokenizeText(text).map((token) => token.term)).toEqual(expectedTerms)
})
