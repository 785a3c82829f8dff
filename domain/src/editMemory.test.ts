import { describe, expect, test } from 'vitest'
import { createMemory } from './createMemory'
import { editMemory, type MemoryEdit } from './editMemory'
import type { Memory } from './memory'

const ID = '7b0c1a52-6f0e-4c56-9a43-0d1f2e3a4b5c'
const NOW = '2027-01-08T12:00:00.000Z'
const TEN_TAGS = [...'abcdefghij']

const organizedMemory: Memory = {
  ...createMemory({ id: ID, createdAt: '2027-01-07T09:10:00.000Z', text: 'Key in drawer' }),
  aiState: 'done',
  aiSummary: 'The key is in the drawer',
  kind: 'storedItem',
  tags: ['home', 'key'],
  userTags: ['home'],
}

function applyEdit(edit: Omit<MemoryEdit, 'id'>, overrides: Partial<Memory> = {}) {
  return editMemory({ ...organizedMemory, ...overrides }, { id: ID, ...edit }, NOW)
}

describe('text fields', () => {
  test('a change clears the AI output', () => {
    expect(applyEdit({ changes: { note: 'Top one' } })).toMatchObject({
      text: 'Key in drawer',
      note: 'Top one',
      aiState: 'pending',
      aiSummary: null,
      kind: 'note',
      tags: ['home'],
      updatedAt: NOW,
    })
  })

  test('an identical value keeps the AI output', () => {
    expect(applyEdit({ changes: { text: 'Key in drawer' } })).toEqual({
      ...organizedMemory,
      updatedAt: NOW,
    })
  })

  test('a concurrent change wins and records the overwritten value', () => {
    expect(
      applyEdit({ changes: { text: 'Key in safe' }, previous: { text: 'Key' } }),
    ).toMatchObject({
      text: 'Key in safe',
      conflicts: [{ field: 'text', value: 'Key in drawer' }],
    })
  })

  test('the same concurrent change is no conflict', () => {
    expect(
      applyEdit({ changes: { text: 'Key in drawer' }, previous: { text: 'Key' } }).conflicts,
    ).toEqual([])
  })

  test('an unchanged field does not overwrite a concurrent change', () => {
    const edited = applyEdit(
      { changes: { note: '' }, previous: { note: null } },
      { note: 'Top one' },
    )

    expect(edited).toMatchObject({ note: 'Top one', conflicts: [] })
  })

  test('a memory without a photo cannot lose its text', () => {
    expect(() => applyEdit({ changes: { text: '' } })).toThrow('photo_or_text_required')
  })
})

describe('kind', () => {
  test('a kind set by the user survives a text change', () => {
    expect(applyEdit({ changes: { kind: 'place', note: 'Top one' } })).toMatchObject({
      kind: 'place',
      isKindAuto: false,
    })
  })

  test('a null kind returns it to auto', () => {
    expect(applyEdit({ changes: { kind: null } }, { isKindAuto: false }).isKindAuto).toBe(true)
  })
})

describe('tags', () => {
  test('a removal is recorded', () => {
    expect(applyEdit({ removeTags: ['key'] })).toMatchObject({
      tags: ['home'],
      removedTags: ['key'],
    })
  })

  test('adding a removed tag cancels the removal', () => {
    expect(applyEdit({ addTags: ['car'] }, { removedTags: ['car'] })).toMatchObject({
      userTags: ['home', 'car'],
      removedTags: [],
    })
  })

  test('at the limit a user tag replaces the last AI tag', () => {
    expect(applyEdit({ addTags: ['car'] }, { tags: TEN_TAGS, userTags: [] }).tags).toEqual([
      ...TEN_TAGS.slice(0, 9),
      'car',
    ])
  })

  test('an eleventh user tag is rejected', () => {
    expect(() => applyEdit({ addTags: ['car'] }, { tags: TEN_TAGS, userTags: TEN_TAGS })).toThrow(
      'too_many_tags',
    )
  })
})

test('a deleted memory rejects edits', () => {
  expect(() => applyEdit({ addTags: ['car'] }, { deletedAt: NOW })).toThrow('memory_deleted')
})
