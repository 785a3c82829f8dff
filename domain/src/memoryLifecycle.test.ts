import { expect, test } from 'vitest'
import { createMemory } from './createMemory'
import {
  deleteMemory,
  dismissConflict,
  purgeMemory,
  restoreMemory,
  retryMemory,
} from './memoryLifecycle'

const DELETED_AT = '2027-01-07T10:00:00.000Z'
const NOW = '2027-01-08T12:00:00.000Z'

const memory = createMemory({
  id: '7b0c1a52-6f0e-4c56-9a43-0d1f2e3a4b5c',
  createdAt: '2027-01-07T09:10:00.000Z',
  text: 'Shed padlock is 4417',
  tags: ['padlock'],
})
const deletedMemory = deleteMemory(memory, DELETED_AT)

test('a second delete keeps the first deletion time', () => {
  expect(deleteMemory(deletedMemory, NOW).deletedAt).toBe(DELETED_AT)
})

test('a restore reverses a delete', () => {
  expect(restoreMemory(deletedMemory, NOW)).toEqual({ ...memory, updatedAt: NOW })
})

test('a purge leaves a tombstone without content', () => {
  const tombstone = purgeMemory(deletedMemory, NOW)

  expect(tombstone).toMatchObject({ id: memory.id, deletedAt: DELETED_AT, isPurged: true })
  expect(JSON.stringify(tombstone)).not.toContain('padlock')
})

test('a purged memory cannot be restored', () => {
  expect(() => restoreMemory(purgeMemory(deletedMemory, NOW), NOW)).toThrow('memory_deleted')
})

test('a retry moves a failed memory to processing', () => {
  expect(retryMemory({ ...memory, aiState: 'failed' }, NOW).aiState).toBe('processing')
})

test('a retry does not change a memory whose photo is not uploaded', () => {
  expect(retryMemory({ ...memory, hasPhoto: true }, NOW).aiState).toBe('pending')
})

test('a deleted memory cannot be retried', () => {
  expect(() => retryMemory(deletedMemory, NOW)).toThrow('memory_deleted')
})

test('dismissing a conflict keeps the others', () => {
  const textConflict = { field: 'text', value: 'Old' } as const
  const noteConflict = { field: 'note', value: 'Old' } as const
  const conflicted = { ...memory, conflicts: [textConflict, noteConflict] }

  expect(dismissConflict(conflicted, textConflict, NOW).conflicts).toEqual([noteConflict])
})
