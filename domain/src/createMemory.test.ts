import { expect, test } from 'vitest'
import { createMemory, newMemorySchema } from './createMemory'

const capture = {
  id: '7b0c1a52-6f0e-4c56-9a43-0d1f2e3a4b5c',
  createdAt: '2027-01-07T09:10:00.000Z',
  text: 'Garage remote in blue drawer',
}

test('a new memory is pending and keeps the capture time', () => {
  expect(createMemory(capture)).toMatchObject({
    ...capture,
    aiState: 'pending',
    updatedAt: capture.createdAt,
  })
})

test.for([
  { input: {}, expected: { kind: 'note', isKindAuto: true } },
  { input: { hasPhoto: true }, expected: { kind: 'photo', isKindAuto: true } },
  { input: { kind: 'place' as const }, expected: { kind: 'place', isKindAuto: false } },
])('a capture with $input has the kind $expected.kind', ({ input, expected }) => {
  expect(createMemory({ ...capture, ...input })).toMatchObject(expected)
})

test('blank fields are stored as null', () => {
  expect(createMemory(newMemorySchema.parse({ ...capture, note: '  ' })).note).toBeNull()
})

test('tags are normalized, deduplicated and attributed to the user', () => {
  const memory = createMemory(newMemorySchema.parse({ ...capture, tags: ['#Garage', 'garage '] }))

  expect(memory).toMatchObject({ tags: ['garage'], userTags: ['garage'] })
})

test.for([
  { input: { text: ' ' }, expected: 'photo_or_text_required' },
  { input: { text: 'a'.repeat(2001) }, expected: 'too_long' },
  { input: { note: 'a\0b' }, expected: 'invalid_characters' },
  { input: { tags: [...'abcdefghijk'] }, expected: 'too_many_tags' },
])('the schema reports $expected', ({ input, expected }) => {
  const { error } = newMemorySchema.safeParse({ ...capture, ...input })

  expect(error?.issues).toMatchObject([{ message: expected }])
})

test('a photo needs no text', () => {
  expect(newMemorySchema.safeParse({ ...capture, text: '', hasPhoto: true }).success).toBe(true)
})

test('takenAt rejects a time with an offset', () => {
  const { error } = newMemorySchema.safeParse({ ...capture, takenAt: '2026-07-14T22:40:00Z' })

  expect(error?.issues).toMatchObject([{ path: ['takenAt'] }])
})
