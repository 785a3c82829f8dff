import { PURGE_DELAY_MS } from '@memory-companion/domain/limits'
import type { PhotoTextReader } from '@memory-companion/server/interfaces/photoTextReader'
import { startWorker } from '@memory-companion/server/jobs/startWorker'
import { runPhotoTextJob } from '@memory-companion/server/photoText/runPhotoTextJob'
import { expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { createManualClock } from '../../harness/manualClock'
import { test } from '../../harness/test'
import { createJpeg, getLinks, uploadFile } from '../server/support/mediaRequests'
import { pullMemory } from '../server/support/syncRequests'

const POLL_OPTIONS = { timeout: 30_000 }
const LEASE_DURATION_MS = 60_000
const LINES = ['Boiler', 'Serial QX7-48213-B']
const PHOTO_TEXT = LINES.join('\n')

async function savePhoto(harness: Harness, fields = {}) {
  const readLines = vi.fn<PhotoTextReader['readLines']>().mockResolvedValue(LINES)
  harness.services.photoTextReader = { readLines }
  const user = await harness.createUser()
  const id = await user.saveMemory({ photo: {}, ...fields })

  /**
   * Starts the job, blocks it in the reader, and returns a function that unblocks it. With the
   * default clock its timeout never fires, as in a killed worker.
   */
  async function startBlockedJob(clock = createManualClock(harness.clock.now())) {
    let resolveLines: ((lines: string[]) => void) | undefined
    readLines.mockImplementationOnce(() => new Promise((resolve) => (resolveLines = resolve)))
    const completion = runPhotoTextJob(
      { ...harness.services, clock },
      { userId: user.id, memoryId: id },
    )
    await vi.waitUntil(() => resolveLines, POLL_OPTIONS)
    return () => {
      resolveLines?.(LINES)
      return completion
    }
  }
  return { user, id, readLines, startBlockedJob }
}

test('the provider receives the text of the photo', async ({ harness }) => {
  const organize = vi.spyOn(harness.ai, 'organize')
  await savePhoto(harness)

  await harness.runUntilIdle()

  expect(organize.mock.calls.map(([, context]) => context.photoText)).toEqual([PHOTO_TEXT])
})

test('photo text is searchable while the provider is down', async ({ harness }) => {
  harness.ai.setFailing(true)
  const { user, id } = await savePhoto(harness)

  await harness.runUntilIdle()

  const { body } = await user.request('POST', '/v1/search', { query: '48213' })
  expect(body.memories).toMatchObject([{ id, aiState: 'processing' }])
})

test('photo text is searchable offline', async ({ harness }) => {
  const { user, id } = await savePhoto(harness)
  const device = await user.createDevice()
  await harness.runUntilIdle()

  device.network.disconnect()

  expect(await device.search.searchLocal({ query: '48213' })).toMatchObject([{ id }])
})

test('a photo that is kept from AI is still read', async ({ harness }) => {
  const { user, id } = await savePhoto(harness, { keepFromAi: true })

  await harness.runUntilIdle()

  expect(await pullMemory(user, id)).toMatchObject({ photoText: PHOTO_TEXT, aiSummary: null })
})

test('a photo that cannot be read is still organized', async ({ harness }) => {
  const { user, id, readLines } = await savePhoto(harness)
  readLines.mockRejectedValue(new Error('Unreadable'))

  await harness.runUntilIdle()

  expect(await pullMemory(user, id)).toMatchObject({ aiState: 'done', photoText: null })
})

test('a manual retry reads a photo that has no text yet', async ({ harness }) => {
  const { user, id, readLines } = await savePhoto(harness)
  readLines.mockRejectedValueOnce(new Error('Unreadable'))
  await harness.runUntilIdle()

  await user.pushMutation('memory.retry', { id })
  await harness.runUntilIdle()

  expect(await pullMemory(user, id)).toMatchObject({ aiState: 'done', photoText: PHOTO_TEXT })
})

test('the reader is aborted after 50 s', async ({ harness }) => {
  const { readLines, startBlockedJob } = await savePhoto(harness)
  const finishJob = await startBlockedJob(harness.clock)

  await harness.advanceTime(50_000)

  expect(readLines.mock.lastCall?.[2].aborted).toBe(true)
  await finishJob()
})

test('an edit during reading is organized once, with the photo text', async ({ harness }) => {
  const organize = vi.spyOn(harness.ai, 'organize')
  const { user, id, startBlockedJob } = await savePhoto(harness)
  const finishJob = await startBlockedJob()

  await user.pushMutation('memory.edit', { id, changes: { note: 'In the cellar' } })
  await harness.runUntilIdle()
  await finishJob()
  await harness.runUntilIdle()

  expect(organize.mock.calls.map(([, context]) => context)).toMatchObject([
    { note: 'In the cellar', photoText: PHOTO_TEXT },
  ])
})

test('text that arrives after the purge is not stored', async ({ harness }) => {
  const { user, id, startBlockedJob } = await savePhoto(harness)
  const finishJob = await startBlockedJob()
  await user.pushMutation('memory.delete', { id })
  await harness.advanceTime(PURGE_DELAY_MS)
  await harness.runUntilIdle()

  await finishJob()

  expect(await pullMemory(user, id)).toMatchObject({ isPurged: true, photoText: null })
})

test("a dead worker's photo is read when its lease expires", async ({ harness }) => {
  const { user, id, startBlockedJob } = await savePhoto(harness)
  await startBlockedJob()

  await harness.advanceTime(LEASE_DURATION_MS)
  await harness.runUntilIdle()

  expect(await pullMemory(user, id)).toMatchObject({ aiState: 'done', photoText: PHOTO_TEXT })
})

test('a photo on which three workers die is organized without text', async ({ harness }) => {
  const { user, id, startBlockedJob } = await savePhoto(harness)
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
    await startBlockedJob()
    await harness.advanceTime(LEASE_DURATION_MS)
  }

  await harness.runUntilIdle()

  expect(await pullMemory(user, id)).toMatchObject({ aiState: 'done', photoText: null })
})

test('a backlog of photos does not delay a note', async ({ harness, onTestFinished }) => {
  const { user, readLines } = await savePhoto(harness)
  for (let index = 0; index < 4; index++) await user.saveMemory({ photo: {} })
  let resolveLines: (lines: string[]) => void
  readLines.mockReturnValue(new Promise((resolve) => (resolveLines = resolve)))
  const noteId = await user.saveMemory({ text: 'Garage remote in blue drawer' })

  const worker = await startWorker(harness.services)
  onTestFinished(() => {
    resolveLines(LINES)
    return worker.stop()
  })

  await expect.poll(() => pullMemory(user, noteId), POLL_OPTIONS).toMatchObject({ aiState: 'done' })
})

test('a full photo that arrives while its thumbnail is read provides the text', async ({
  harness,
}) => {
  const { user, id, readLines, startBlockedJob } = await savePhoto(harness, {
    photo: undefined,
    hasPhoto: true,
  })
  const { full, thumb } = await getLinks(user, 'upload', id)
  await uploadFile(thumb, await createJpeg())
  await user.request('POST', '/v1/media/confirm', { memoryId: id, isThumbnailOnly: true })
  const finishThumbnailJob = await startBlockedJob()
  await uploadFile(full, await createJpeg())
  await user.request('POST', '/v1/media/confirm', { memoryId: id })
  readLines.mockResolvedValue(['Small print'])

  await finishThumbnailJob()
  await harness.runUntilIdle()

  expect((await pullMemory(user, id)).photoText).toBe('Small print')
})
