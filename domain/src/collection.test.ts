import { expect, test } from 'vitest'
import {
  collectionNameSchema,
  createCollection,
  deleteCollection,
  renameCollection,
} from './collection'

const NOW = '2027-01-08T12:00:00.000Z'

const collection = createCollection({
  id: '7b0c1a52-6f0e-4c56-9a43-0d1f2e3a4b5c',
  name: 'Garage',
  createdAt: '2027-01-07T09:10:00.000Z',
})

test.for([
  { length: 0, isValid: false },
  { length: 1, isValid: true },
  { length: 60, isValid: true },
  { length: 61, isValid: false },
])('a name of $length characters is valid: $isValid', ({ length, isValid }) => {
  expect(collectionNameSchema.safeParse('a'.repeat(length)).success).toBe(isValid)
})

test('a rename changes only the name', () => {
  expect(renameCollection(collection, 'Shed')).toEqual({ ...collection, name: 'Shed' })
})

test('a tombstone has no name', () => {
  expect(deleteCollection(collection, NOW)).toEqual({ ...collection, name: '', deletedAt: NOW })
})

test('a deleted collection cannot be renamed', () => {
  expect(() => renameCollection(deleteCollection(collection, NOW), 'Shed')).toThrow('not_found')
})
