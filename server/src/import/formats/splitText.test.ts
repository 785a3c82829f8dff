import { expect, test } from 'vitest'
import { splitText } from './splitText'

test.for([
  { name: 'a text at the limit', text: 'abcde fghi', expected: ['abcde fghi'] },
  { name: 'a paragraph before a word', text: 'abcde\n\nf ghij', expected: ['abcde', 'f ghij'] },
  { name: 'a word', text: 'abc def ghijk', expected: ['abc def', 'ghijk'] },
  { name: 'a text without spaces', text: 'abcdefghijkl', expected: ['abcdefghij', 'kl'] },
  { name: 'an emoji with a modifier', text: 'abcdefgh👍🏽', expected: ['abcdefgh', '👍🏽'] },
])('splits at the best boundary for $name', ({ text, expected }) => {
  expect(splitText(text, 10)).toEqual(expected)
})

test('a grapheme longer than the limit loses no code point', () => {
  const text = `a${'🏽'.repeat(20)}`

  const parts = splitText(text, 10)

  expect(parts.flatMap((part) => [...part])).toEqual([...text])
  expect(Math.max(...parts.map((part) => part.length))).toBeLessThanOrEqual(10)
})
