import { createMemory } from '@memory-companion/domain/createMemory'
import { describe, expect, test } from 'vitest'
import { findBestExcerpt } from './findBestExcerpt'
import { quoteMemories } from './quoteMemories'

const emptyMemory = createMemory({ id: 'id', createdAt: '2026-03-09T10:00:00.000Z' })

describe('quoteMemories', () => {
  test("quotes the user's words and not the summary", () => {
    const memory = {
      ...emptyMemory,
      text: 'Ladder',
      note: 'Until June',
      personName: 'Dev',
      aiSummary: 'A loan',
    }

    expect(quoteMemories([memory], 'Who has the ladder?')).toBe('Ladder\nUntil June\nDev')
  })

  test('adds the next line of a photo if the matching line is only a label', () => {
    const memory = {
      ...emptyMemory,
      photoText: 'Hub 5\nWi-Fi Password:\ntidy-otter\nMade in Wales',
    }

    expect(quoteMemories([memory], 'wifi password')).toBe('Wi-Fi Password:\ntidy-otter')
  })

  test('quotes several lines of a photo if the words of the question are spread over them', () => {
    const memory = { ...emptyMemory, photoText: 'Boiler 24 kW\nMade in Wales\nSerial\nQX7-48213' }

    expect(quoteMemories([memory], 'boiler serial')).toBe('Boiler 24 kW\nSerial\nQX7-48213')
  })

  test('adds the value of a label that ends in an attribute noun', () => {
    const memory = { ...emptyMemory, photoText: 'Serial number\nQX7-48213\nMade in Wales' }

    expect(quoteMemories([memory], 'serial')).toBe('Serial number\nQX7-48213')
  })

  test('crops a long text around the match', () => {
    const filler = 'Lorem ipsum dolor. '.repeat(40)
    const memory = { ...emptyMemory, text: `${filler}The stopcock is behind the bath. ${filler}` }

    expect(quoteMemories([memory], 'Where is the stopcock?')).toMatch(
      /^….{0,40}stopcock is behind the bath.*…$/,
    )
  })

  test('crops a repetitive Chinese text around its best match', () => {
    const memory = { ...emptyMemory, text: `${'钥匙'.repeat(980)}备用钥匙在抽屉里` }

    expect(quoteMemories([memory], '备用钥匙在哪里？')).toContain('备用钥匙在抽屉里')
  })
})

describe('findBestExcerpt', () => {
  const receipt = { ...emptyMemory, text: 'Lunch', photoText: 'CAFE\nTOTAL 26.80', tags: ['lunch'] }

  test('returns the matching line and its field', () => {
    expect(findBestExcerpt(receipt, '26.80')).toEqual({ field: 'photoText', text: 'TOTAL 26.80' })
  })

  test("prefers the user's words to a tag", () => {
    expect(findBestExcerpt(receipt, 'lunch')).toEqual({ field: 'text', text: 'Lunch' })
  })

  test('returns null if nothing matches', () => {
    expect(findBestExcerpt(receipt, 'saxophone')).toBeNull()
  })
})
