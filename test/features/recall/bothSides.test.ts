import { randomUUID } from 'node:crypto'
import { describe, expect } from 'vitest'
import { test } from '../../harness/test'
import { createSide, SIDE_NAMES } from './createSide'

const NOT_FOUND = { answerType: 'notFound', citedMemoryIds: [] }

describe.each(SIDE_NAMES)('on the %s', (sideName) => {
  test('something that was never saved is not found', async ({ harness }) => {
    const side = await createSide(harness, sideName, [{ text: 'Tent pegs in the loft' }])

    expect(await side.searchIds('the saxophone')).toEqual([])
    expect(await side.askQuestion('Where is the saxophone?')).toMatchObject(NOT_FOUND)
  })

  test("search finds a memory by the model's summary and tags", async ({ harness }) => {
    const side = await createSide(harness, sideName, [
      { text: 'Second shelf', aiSummary: 'A striped hammock', tags: ['camping'] },
      { text: 'Umbrella by the door' },
    ])
    const [hammockId] = side.ids

    expect(await side.searchIds('hammock')).toEqual([hammockId])
    expect(await side.searchIds('camping')).toEqual([hammockId])
  })

  test('search is filtered by kind and by collection', async ({ harness }) => {
    const collectionId = randomUUID()
    const side = await createSide(harness, sideName, [
      { text: 'Blue paint', kind: 'product' },
      { text: 'Blue tent', collectionId },
    ])
    const [paintId, tentId] = side.ids

    expect(await side.searchIds('blue', { kind: 'product' })).toEqual([paintId])
    expect(await side.searchIds('blue', { collectionId })).toEqual([tentId])
  })

  test('a deleted memory leaves new and past answers', async ({ harness }) => {
    const side = await createSide(harness, sideName, [{ text: 'Shed padlock is 4417' }])
    expect((await side.askQuestion('What is the shed padlock code?')).answer).toContain('4417')

    await side.device.memories.deleteMemory(side.ids[0]!)

    expect(await side.askQuestion('What is the shed padlock code?')).toMatchObject(NOT_FOUND)
    expect(await side.device.ask.listQuestions()).toMatchObject([
      { answerType: 'redacted', answer: '', citedMemoryIds: [] },
      NOT_FOUND,
    ])
  })

  test('the newest location leads, and the previous one is earlier', async ({ harness }) => {
    const side = await createSide(harness, sideName, [
      {
        text: 'My passport is in the desk drawer, passport wallet',
        createdAt: '2026-03-02T10:00:00Z',
      },
      { text: 'Moved passport to the red suitcase', createdAt: '2026-03-09T10:00:00Z' },
      { text: "Noor's passport is in the safe", createdAt: '2026-03-10T10:00:00Z' },
    ])
    const [drawerId, suitcaseId] = side.ids

    expect(await side.askQuestion('Where is my passport?')).toMatchObject({
      answer: 'Moved passport to the red suitcase',
      citedMemoryIds: [suitcaseId],
      earlierMemoryIds: [drawerId],
    })
  })

  test('a replacement leads even if it shares no word with the question', async ({ harness }) => {
    const id = randomUUID()
    const side = await createSide(harness, sideName, [
      { id, text: 'Passport in the desk drawer' },
      { text: 'Red suitcase', replacesId: id },
    ])

    expect(await side.askQuestion('Where is my passport?')).toMatchObject({
      citedMemoryIds: [side.ids[1]],
      earlierMemoryIds: [id],
    })
  })

  test('"last month" cites only what was saved then', async ({ harness }) => {
    const laterMemories = Array.from({ length: 15 }, (_, index) => ({ text: `Note ${index}` }))
    const side = await createSide(harness, sideName, [
      { text: 'Bought a kettle', createdAt: '2026-12-20T10:00:00Z' },
      ...laterMemories,
    ])

    const question = await side.askQuestion('What did I save last month?')

    expect(question.citedMemoryIds).toEqual([side.ids[0]])
  })

  test('a code is found by a part or without its hyphens, never with a wrong digit', async ({
    harness,
  }) => {
    const side = await createSide(harness, sideName, [
      { text: 'Boiler serial QX7-48213-B' },
      { text: 'Dryer serial QX7-48218-B' },
    ])
    const [boilerId] = side.ids

    expect(await side.searchIds('48213')).toEqual([boilerId])
    expect(await side.searchIds('qx748213b')).toEqual([boilerId])
    expect(await side.searchIds('QX7')).toHaveLength(2)
  })

  test('search ignores case and accents, and needs no spaces in Chinese', async ({ harness }) => {
    const side = await createSide(harness, sideName, [
      { text: 'Écharpe dans le grenier' },
      { text: '护照放在蓝色抽屉里' },
    ])
    const [scarfId, passportId] = side.ids

    expect(await side.searchIds('echarpe')).toEqual([scarfId])
    expect(await side.searchIds('ÉCHARPE')).toEqual([scarfId])
    expect(await side.searchIds('抽屉')).toEqual([passportId])
  })

  test('a photo is found under the day it was taken and the day it was added', async ({
    harness,
  }) => {
    const photo = {
      hasPhoto: true,
      takenAt: '2026-07-14T22:40:00',
      createdAt: '2026-07-19T22:30:00Z',
    }
    const side = await createSide(harness, sideName, [photo], { timeZone: 'Europe/Berlin' })
    const searchDay = (date: string) => side.searchIds('', { fromDate: date, toDate: date })

    expect(await searchDay('2026-07-14')).toEqual(side.ids)
    expect(await searchDay('2026-07-15')).toEqual([])
    expect(await searchDay('2026-07-19')).toEqual([])
    expect(await searchDay('2026-07-20')).toEqual(side.ids)
    expect((await side.askQuestion('What did I save on 14 July?')).citedMemoryIds).toEqual(side.ids)
  })

  test('an uncaptioned photo answers with the matching line of its text', async ({ harness }) => {
    const photoText =
      'Hub 5\nWiFi Name: Home-5G\nWiFi Password: tidy-otter-42\nAdmin Password: k3Pq'
    const side = await createSide(harness, sideName, [{ hasPhoto: true, photoText }])

    expect(await side.askQuestion("what's the wifi password?")).toMatchObject({
      answer: 'WiFi Password: tidy-otter-42',
      citedMemoryIds: side.ids,
    })
  })

  test('unusual queries and dates are answered without an error', async ({ harness }) => {
    const side = await createSide(harness, sideName, [{ text: 'Tent pegs in the loft' }])

    for (const text of [
      '%',
      '_\\',
      '"{a,b}"',
      "'; --",
      '🎷',
      '𠮷'.repeat(250),
      'x'.repeat(500),
      '7-'.repeat(250),
    ]) {
      expect(await side.searchIds(text)).toEqual([])
      expect(await side.askQuestion(text)).toMatchObject(NOT_FOUND)
    }
    expect(await side.searchIds('', { fromDate: '0000-01-01', toDate: '9999-12-31' })).toEqual(
      side.ids,
    )
  })
})
