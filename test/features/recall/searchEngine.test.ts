import { randomUUID } from 'node:crypto'
import type { SearchRequest } from '@memory-companion/domain/search'
import { searchMemories } from '@memory-companion/recall/searchMemories'
import { expect, test } from 'vitest'
import { buildMemories, createSqliteIndex, type MemoryInput } from './createSqliteIndex'

async function searchTexts(memories: MemoryInput[], request: SearchRequest) {
  const index = await createSqliteIndex(buildMemories(...memories))
  return (await searchMemories(index, request, 'UTC')).map((memory) => memory.text)
}

test.each([
  ['a prefix', 'garage rem', 'Garage remote in blue drawer'],
  ['a prefix that is a stop word', 'garage do', 'Garage door sticks'],
  ['an inflection', 'batteries', 'Spare battery in the hall'],
  ['an irregular form', 'buy kettle', 'Bought a kettle'],
  ['a typo', 'umbrlela', 'Umbrella by the door'],
  ['a compound typed as two words', 'glove box', 'Torch in the glovebox'],
  ['two words typed as a compound', 'wifi', 'Wi-Fi extender upstairs'],
  ['the end of a compound', 'schlüssel', 'Autoschlüssel im Flur'],
  ['an umlaut typed as two letters', 'muetze', 'Mütze im Schrank'],
  ['a code typed with spaces', '0161 496 0001', 'Surgery 01614960001'],
  ['the end of a code', '4960001', 'Surgery (0161) 496-0001'],
  ['full-width characters', 'ab12', '型番ＡＢ１２'],
  ['a name that is also an auxiliary', 'Will', 'Ladder is with Will'],
  ['a single Han character', '鍵', '自転車の鍵は玄関'],
  ['a Korean noun without its particle', '여권', '여권은 서랍에 있다'],
  ['a Hindi word', 'चाबी', 'चाबी दराज में है'],
])('finds a memory by %s', async (_case, query, text) => {
  expect(await searchTexts([text, 'Tent pegs'], { query })).toEqual([text])
})

test.each(['note', 'detail', 'personName', 'placeName', 'aiSummary', 'photoText'])(
  'searches %s',
  async (field) => {
    expect(await searchTexts([{ text: 'a', [field]: 'Daisy' }, 'b'], { query: 'daisy' })).toEqual([
      'a',
    ])
  },
)

test('searches tags', async () => {
  expect(await searchTexts([{ text: 'a', tags: ['car key'] }, 'b'], { query: 'car key' })).toEqual([
    'a',
  ])
})

test('finds a receipt by its total, and not by the same digits', async () => {
  const receipts = [
    { text: 'cafe', photoText: 'CAFE\nTOTAL RM26.80\nCASH 30.00' },
    { text: 'hardware', photoText: 'INVOICE 2680\nTOTAL 126.80' },
  ]

  expect(await searchTexts(receipts, { query: '26.80' })).toEqual(['cafe'])
})

test('requires every word if some memory has them all', async () => {
  expect(await searchTexts(['red box', 'red bag', 'tan box'], { query: 'red box' })).toEqual([
    'red box',
  ])
})

test('falls back to the memories that have most of the words', async () => {
  expect(await searchTexts(['garage remote', 'blue mug'], { query: 'blue garage remote' })).toEqual(
    ['garage remote'],
  )
})

test('ranks the typed word above newer words that start with it', async () => {
  expect(await searchTexts(['car', 'card', 'carpet'], { query: 'car', limit: 2 })).toEqual([
    'car',
    'carpet',
  ])
})

test('returns no completion if the typed word fills the results', async () => {
  const texts = ['red car', 'blue car', 'card']

  expect(await searchTexts(texts, { query: 'car', limit: 2 })).toEqual(['blue car', 'red car'])
})

test('adds completions if the typed word has fewer matches than estimated', async () => {
  expect(await searchTexts(['car or cars', 'card'], { query: 'car', limit: 2 })).toEqual([
    'car or cars',
    'card',
  ])
})

test('lists short notes newest first, whatever their length and inflection', async () => {
  const notes = ['Car park B', 'Parked behind the library', 'Parked on level 2 row B at the mall']

  expect(await searchTexts(notes, { query: 'park' })).toEqual([...notes].reverse())
})

test('completes a short prefix that has more completions than the index returns', async () => {
  const frequentNumbers = Array.from({ length: 60 }, (_, index) => 7000 + index).join('; and also ')

  expect(
    await searchTexts(['locker 7999', frequentNumbers, frequentNumbers], { query: 'locker 7' }),
  ).toEqual(['locker 7999'])
})

test('filters by kind', async () => {
  const memories: MemoryInput[] = ['red note', { text: 'red kettle', kind: 'product' }]

  expect(await searchTexts(memories, { query: 'red', kind: 'product' })).toEqual(['red kettle'])
})

test('an empty query lists a collection, newest first', async () => {
  const collectionId = randomUUID()
  const memories = [{ text: 'a', collectionId }, 'b', { text: 'c', collectionId }]

  expect(await searchTexts(memories, { query: '', collectionId })).toEqual(['c', 'a'])
})
