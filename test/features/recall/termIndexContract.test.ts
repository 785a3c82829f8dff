import { randomUUID } from 'node:crypto'
import type { Memory } from '@memory-companion/domain/memory'
import {
  MAX_TERMS_PER_PREFIX,
  type MemoryLookup,
  type TermIndex,
  type VocabularyLookup,
} from '@memory-companion/recall/termIndex'
import {
  findMemory,
  insertMemory,
  updateMemory,
} from '@memory-companion/server/memories/memoryRows'
import { indexMemories } from '@memory-companion/server/search/indexMemory'
import { createPostgresTermIndex } from '@memory-companion/server/search/postgresTermIndex'
import { withUserWrite } from '@memory-companion/server/sync/userWrite'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { createHarness, type Harness } from '../../harness/createHarness'
import { buildMemories, createSqliteIndex, type WritableIndex } from './createSqliteIndex'

let harness: Harness
beforeAll(async () => {
  harness = await createHarness()
})
afterAll(() => harness.close())

async function createPostgresIndex(initialMemories: Memory[]): Promise<WritableIndex> {
  const user = await harness.createUser()
  const storeMemories = (memories: Memory[]) =>
    withUserWrite(harness.services, user.id, async (write) => {
      for (const memory of memories) {
        const previous = await findMemory(write.tx, user.id, memory.id)
        await (previous ? updateMemory(write, previous, memory) : insertMemory(write, memory))
      }
    })
  await storeMemories(initialMemories)
  return { ...createPostgresTermIndex(harness.services.db, user.id), storeMemories }
}

async function findCounts(index: TermIndex, lookup: Partial<VocabularyLookup>) {
  return Object.fromEntries(
    await index.findTerms({ terms: [], prefixes: [], misspellings: [], ...lookup }),
  )
}

async function findTexts(index: TermIndex, ...lookups: Partial<MemoryLookup>[]) {
  const defaults: MemoryLookup = {
    termGroups: [],
    dateField: 'createdAt',
    order: 'desc',
    limit: 10,
    estimatedMatchCount: 1,
    estimatedGroupShares: [],
  }
  const memories = await index.findMemories(lookups.map((lookup) => ({ ...defaults, ...lookup })))
  return memories.map((memory) => memory.text).sort()
}

describe.each([
  ['PostgreSQL', createPostgresIndex],
  ['SQLite', createSqliteIndex],
])('the %s term index', (_name, createIndex) => {
  test('counts the memories that have a term', async () => {
    const index = await createIndex(buildMemories('red red box', 'red bag'))

    expect(await findCounts(index, { terms: ['red', 'box', 'blue'] })).toEqual({ red: 2, box: 1 })
  })

  test('finds terms by prefix in any script', async () => {
    const index = await createIndex(buildMemories('car card cat', 'ключи клей'))

    expect(await findCounts(index, { prefixes: ['car', 'клю'] })).toEqual({
      car: 1,
      card: 1,
      ключи: 1,
    })
  })

  test('limits a prefix to its most frequent terms', async () => {
    const numbers = Array.from({ length: 100 }, (_, index) => 700 + index)
    const index = await createIndex(buildMemories(numbers.join(' '), '799'))

    const counts = await findCounts(index, { prefixes: ['7'] })

    expect(Object.keys(counts)).toHaveLength(MAX_TERMS_PER_PREFIX)
    expect(counts).toMatchObject({ 799: 2 })
  })

  test('finds a term by each type of misspelling', async () => {
    const index = await createIndex(buildMemories('drawer'))

    for (const word of ['drawr', 'drawyer', 'drawar', 'darwer']) {
      expect(await findCounts(index, { misspellings: [{ word, maxDistance: 1 }] })).toEqual({
        drawer: 1,
      })
    }
  })

  describe.each([
    { estimatedMatchCount: 1, estimatedGroupShares: [0, 0] },
    { estimatedMatchCount: 1_000_000, estimatedGroupShares: [0, 1] },
    { estimatedMatchCount: 1_000_000, estimatedGroupShares: [1, 1] },
  ])('with the hints %j', (hints) => {
    test('requires a term of every group', async () => {
      const index = await createIndex(buildMemories('red box', 'blue box', 'red bag', 'tan box'))
      const termGroups = [['red', 'blue'], ['box']]

      expect(await findTexts(index, { termGroups, ...hints })).toEqual(['blue box', 'red box'])
    })

    test('ignores other terms with the prefix that a large group shares', async () => {
      const index = await createIndex(buildMemories('card', 'carpet'))
      const termGroups = [['car', 'card', 'care', 'cargo', 'carrot', 'cart']]

      expect(await findTexts(index, { termGroups, limit: 1, ...hints })).toEqual(['card'])
    })

    test('matches nothing for an empty group', async () => {
      const index = await createIndex(buildMemories('red box'))

      expect(await findTexts(index, { termGroups: [['box'], []], ...hints })).toEqual([])
    })

    test('treats query operators in a term as text', async () => {
      const index = await createIndex(buildMemories('red box', 'tan bag'))
      const termGroups = [['red', "x'|!'x", 'tan\\']]

      expect(await findTexts(index, { termGroups, ...hints })).toEqual(['red box'])
    })

    test('applies the limit in date order', async () => {
      const index = await createIndex(buildMemories('box a', 'box b', 'box c', 'bag'))
      const lookup = { termGroups: [['box']], limit: 2, ...hints }

      expect(await findTexts(index, { ...lookup, order: 'desc' })).toEqual(['box b', 'box c'])
      expect(await findTexts(index, { ...lookup, order: 'asc' })).toEqual(['box a', 'box b'])
    })

    test('includes the start of a date range and excludes its end', async () => {
      const memories = buildMemories('box a', 'box b', 'box c')
      const index = await createIndex(memories)
      const range = { from: memories[1]!.createdAt, to: memories[2]!.createdAt }

      expect(await findTexts(index, { termGroups: [['box']], ...range, ...hints })).toEqual([
        'box b',
      ])
    })
  })

  test('matches only dated photos by takenAt', async () => {
    const index = await createIndex(
      buildMemories('note', { text: 'photo', takenAt: '2020-07-14T22:40:00' }),
    )

    expect(await findTexts(index, { dateField: 'takenAt' })).toEqual(['photo'])
  })

  test('returns a memory once if several lookups match it', async () => {
    const index = await createIndex(buildMemories('red box', 'tan box'))

    expect(await findTexts(index, { termGroups: [['red']] }, { termGroups: [['box']] })).toEqual([
      'red box',
      'tan box',
    ])
  })

  test('replaces the terms of an edited memory', async () => {
    const memories = buildMemories('red box')
    const index = await createIndex(memories)

    await index.storeMemories([{ ...memories[0]!, text: 'tan box' }])

    expect(await findCounts(index, { terms: ['red', 'tan', 'box'] })).toEqual({ tan: 1, box: 1 })
    expect(await findTexts(index, { termGroups: [['red']] })).toEqual([])
  })

  test('does not count a memory twice if it is stored again', async () => {
    const memories = buildMemories('red box')
    const index = await createIndex(memories)

    await index.storeMemories(memories)

    expect(await findCounts(index, { terms: ['red'] })).toEqual({ red: 1 })
  })

  test('keeps nothing of a deleted memory', async () => {
    const id = randomUUID()
    const memories = buildMemories({ id, text: 'padlock 4417' })
    const index = await createIndex(memories)

    await index.storeMemories([{ ...memories[0]!, deletedAt: '2027-01-01T00:00:00.000Z' }])

    expect(await findCounts(index, { prefixes: [''] })).toEqual({})
    expect(await findTexts(index, {})).toEqual([])
    expect(await index.getMemories([id])).toEqual([])
  })

  test("returns nothing of another user's library", async () => {
    const id = randomUUID()
    await createIndex(buildMemories({ id, text: 'padlock' }))
    const index = await createIndex([])
    const misspellings = [{ word: 'padlok', maxDistance: 1 }]

    expect(await findCounts(index, { terms: ['padlock'], prefixes: ['p'], misspellings })).toEqual(
      {},
    )
    expect(await findTexts(index, {}, { termGroups: [['padlock']] })).toEqual([])
    expect(await index.getMemories([id])).toEqual([])
  })
})

test('the PostgreSQL term index sums the counts of memories that are indexed together', async () => {
  const user = await harness.createUser()
  const changes = buildMemories('red box', 'red bag').map((memory) => ({ previous: null, memory }))

  await withUserWrite(harness.services, user.id, (write) => indexMemories(write, changes))

  const index = createPostgresTermIndex(harness.services.db, user.id)
  expect(await findCounts(index, { terms: ['red', 'box'] })).toEqual({ red: 2, box: 1 })
})

test('the PostgreSQL term index separates users whose ids share a prefix', async () => {
  const { db, clock } = harness.services
  const user = await harness.createUser()
  const otherUserId = user.id.slice(0, 8) + randomUUID().slice(8)
  const createdAt = clock.now().toISOString()
  await db
    .insertInto('users')
    .values({ id: otherUserId, email: 'x@example.com', createdAt })
    .execute()
  const [memory, newerMemory] = buildMemories('red box', 'tan box')
  await withUserWrite(harness.services, user.id, (write) => insertMemory(write, memory!))
  await withUserWrite(harness.services, otherUserId, (write) => insertMemory(write, newerMemory!))

  const index = createPostgresTermIndex(db, user.id)

  expect(await findTexts(index, { termGroups: [['box']], limit: 1 })).toEqual(['red box'])
})
