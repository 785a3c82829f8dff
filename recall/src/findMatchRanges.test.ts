import { expect, test } from 'vitest'
import { findMatchRanges } from './findMatchRanges'

test.each([
  ['Where is the garage remote?', 'Garage remote is in the drawer', ['Garage', 'remote']],
  ['battery', '🔋 Spare batteries', ['batteries']],
  ['echarpe gren', 'Écharpe dans le grenier', ['Écharpe', 'grenier']],
  ['umbrlela', 'Umbrella by the door', ['Umbrella']],
  ['qx748213b', 'Serial QX7-48213-B.', ['QX7-48213-B']],
  ['抽屉', '护照放在蓝色抽屉里', ['抽屉']],
  ['saxophone', 'Tent pegs', []],
  ['', 'Tent pegs', []],
])('highlights "%s" in "%s"', (query, text, expectedParts) => {
  const ranges = findMatchRanges(text, query)

  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedParts)
})
