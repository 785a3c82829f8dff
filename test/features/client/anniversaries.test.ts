import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import type { TestUser } from '../../harness/createTestUser'
import { test } from '../../harness/test'

// The harness clock starts at 2027-01-07T12:00Z.
async function listAnniversaries(
  harness: Harness,
  captures: Parameters<TestUser['saveMemory']>[0][],
  timeZone = 'UTC',
) {
  const user = await harness.createUser({ timeZone })
  for (const capture of captures) await user.saveMemory(capture)
  const device = await user.createDevice()
  const anniversaries = await device.memories.listAnniversaries()
  return anniversaries.map(({ memory, yearCount }) => [memory.text, yearCount])
}

test("lists the memories of today's date in earlier years, newest first", async ({ harness }) => {
  const captures = [
    { text: 'Older', createdAt: '2020-01-07T00:00:00Z' },
    { text: 'Newer', createdAt: '2026-01-07T23:59:59Z' },
    { text: 'Next day', createdAt: '2026-01-08T00:00:00Z' },
    { text: 'Today', createdAt: '2027-01-07T08:00:00Z' },
  ]

  expect(await listAnniversaries(harness, captures)).toEqual([
    ['Newer', 1],
    ['Older', 7],
  ])
})

test("uses the date in the device's time zone", async ({ harness }) => {
  const captures = [
    { text: 'Evening of the 7th', createdAt: '2025-01-08T03:00:00Z' },
    { text: 'Evening of the 6th', createdAt: '2025-01-07T03:00:00Z' },
  ]

  expect(await listAnniversaries(harness, captures, 'America/New_York')).toEqual([
    ['Evening of the 7th', 2],
  ])
})

test("a photo's own date takes priority", async ({ harness }) => {
  const captures = [
    { text: 'Taken', photo: {}, takenAt: '2017-01-07T00:00:00', createdAt: '2026-06-01T10:00:00Z' },
    { text: 'Saved', photo: {}, takenAt: '2017-06-01T10:00:00', createdAt: '2026-01-07T10:00:00Z' },
  ]

  expect(await listAnniversaries(harness, captures)).toEqual([['Taken', 10]])
})

test('29 February matches only leap years', async ({ harness }) => {
  await harness.setTime('2028-02-29T12:00:00Z')
  const captures = [
    { text: 'Leap day', createdAt: '2024-02-29T10:00:00Z' },
    { text: '1 March', createdAt: '2027-03-01T10:00:00Z' },
  ]

  expect(await listAnniversaries(harness, captures)).toEqual([['Leap day', 4]])
})

test('a deleted memory is not listed', async ({ harness }) => {
  const user = await harness.createUser()
  await user.saveMemory({ text: 'Today' })
  const noteId = await user.saveMemory({ text: 'Note', createdAt: '2026-01-07T10:00:00Z' })
  const photoId = await user.saveMemory({ photo: {}, takenAt: '2026-01-07T10:00:00' })
  const { memories } = await user.createDevice()

  for (const id of [noteId, photoId]) await memories.deleteMemory(id)

  expect(await memories.listAnniversaries()).toEqual([])
})
