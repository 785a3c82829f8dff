import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { readFile, rm } from 'node:fs/promises'
import type { PreparePhoto } from '@memory-companion/client/photoBatches/photoBatch'
import { AppError } from '@memory-companion/domain/appError'
import { expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import type { UserOptions } from '../../harness/createTestUser'
import { test } from '../../harness/test'
import { getPath, PUSH_PATH } from '../client/interceptors'

const COLORS = ['red', 'green', 'blue']
const THREE_MEMORY_PLAN = { planLimits: { free: { maxMemories: 3, maxQuestionsPerDay: 20 } } }

const hasFile = (uri: string) => existsSync(new URL(uri))

async function createScenario(harness: Harness, userOptions?: UserOptions) {
  const user = await harness.createUser(userOptions)
  const device = await user.createDevice()
  const prepareFile: PreparePhoto = async (uri) =>
    harness.createPhoto({ image: await readFile(new URL(uri)) })
  const preparePhoto = vi.fn(prepareFile)

  async function createSource(color: string) {
    return { uri: (await harness.createPhoto({ color })).fullUri, name: `${color}.jpg` }
  }

  async function pickPhotos(colors = COLORS) {
    const id = await device.photoBatches.createBatch(
      await Promise.all(colors.map(createSource)),
      {},
    )
    await device.photoBatches.storeSources(id)
    return id
  }

  async function saveBatch(id: string, fields = {}) {
    await device.photoBatches.startBatch(id, fields)
    await device.photoBatches.savePendingPhotos(preparePhoto)
  }

  /** Runs `action` while the second photo is being prepared. */
  function interruptSecondPhoto(action: () => Promise<unknown>) {
    preparePhoto.mockImplementationOnce(prepareFile).mockImplementationOnce(async (uri) => {
      const photo = await prepareFile(uri)
      await action()
      return photo
    })
  }

  const prepareColor = async (color: string) => prepareFile((await createSource(color)).uri)
  return {
    user,
    device,
    preparePhoto,
    prepareColor,
    createSource,
    pickPhotos,
    saveBatch,
    interruptSecondPhoto,
  }
}

test('each photo becomes an organized memory with the shared context', async ({ harness }) => {
  const { device, pickPhotos, saveBatch } = await createScenario(harness)

  await saveBatch(await pickPhotos(), { placeName: 'Attic' })
  await harness.runUntilIdle()

  const expected = { placeName: 'Attic', hasPhoto: true, aiState: 'done' }
  expect(await device.memories.listMemories()).toMatchObject([expected, expected, expected])
})

test('a batch is saved offline', async ({ harness }) => {
  const { device, pickPhotos, saveBatch } = await createScenario(harness)
  device.network.disconnect()

  await saveBatch(await pickPhotos())

  expect(await device.photoBatches.listBatches()).toMatchObject([
    { status: 'finished', savedCount: 3 },
  ])
})

test('invalid shared context does not start the batch', async ({ harness }) => {
  const { device, pickPhotos, saveBatch } = await createScenario(harness)

  await expect(saveBatch(await pickPhotos(), { text: 'x'.repeat(2001) })).rejects.toMatchObject({
    code: 'invalid_input',
  })

  expect(await device.photoBatches.listBatches()).toMatchObject([{ status: 'draft' }])
})

test('a batch resumes after a restart that empties the cache', async ({ harness }) => {
  const { device, preparePhoto, pickPhotos, saveBatch, interruptSecondPhoto } =
    await createScenario(harness)
  interruptSecondPhoto(() => device.restart({ moveDirectory: true }))
  await expect(saveBatch(await pickPhotos())).rejects.toThrow('closed')
  await harness.clearPhotoCache()
  await harness.runUntilIdle()

  await device.photoBatches.savePendingPhotos(preparePhoto)

  expect(await device.memories.countMemories()).toBe(3)
})

test('a photo that was not copied before a restart is saved after it', async ({ harness }) => {
  const { device, createSource, saveBatch } = await createScenario(harness)
  const id = await device.photoBatches.createBatch([await createSource('red')], {})
  await device.restart()

  await device.photoBatches.storeRemainingSources()
  await saveBatch(id)

  expect(await device.memories.countMemories()).toBe(1)
})

test('a photo whose source is missing after a restart is named', async ({ harness }) => {
  const { device, createSource } = await createScenario(harness)
  const source = await createSource('red')
  const id = await device.photoBatches.createBatch([source], {})
  await device.restart()
  await rm(new URL(source.uri))

  await device.photoBatches.storeRemainingSources()

  expect(await device.photoBatches.listSkippedPhotos(id)).toEqual([
    { name: 'red.jpg', reason: 'interrupted' },
  ])
})

test('a share that is delivered again after a restart continues its batch', async ({ harness }) => {
  const { device, createSource } = await createScenario(harness)
  const sources = await Promise.all(COLORS.map(createSource))
  await device.photoBatches.createBatch(sources, {})
  await device.restart()

  const id = await device.photoBatches.createBatch(sources, {})
  await Promise.all([
    device.photoBatches.storeRemainingSources(),
    device.photoBatches.storeSources(id),
  ])

  expect(await device.photoBatches.listBatches()).toMatchObject([
    { totalCount: 3, unstoredCount: 0, skippedCount: 0 },
  ])
})

test('canceling keeps the saved photos and saves no more', async ({ harness }) => {
  const { device, pickPhotos, saveBatch, interruptSecondPhoto } = await createScenario(harness)
  const id = await pickPhotos()
  interruptSecondPhoto(() => device.photoBatches.closeBatch(id))

  await saveBatch(id)

  expect(await device.memories.countMemories()).toBe(1)
  expect(await device.photoBatches.listBatches()).toEqual([])
})

test.for(['saved', 'canceled'])(
  'a %s batch leaves no source files',
  async (outcome, { harness }) => {
    const { device, pickPhotos, saveBatch } = await createScenario(harness)
    const id = await pickPhotos()
    const uris = await device.photoBatches.listPreviewUris(id, 3)

    await (outcome === 'saved' ? saveBatch(id) : device.photoBatches.closeBatch(id))
    await harness.runUntilIdle()

    expect(uris.map(hasFile)).toEqual([false, false, false])
  },
)

test('a prepared photo is deleted once it is stored', async ({ harness }) => {
  const { device } = await createScenario(harness)
  const photo = await harness.createPhoto()

  await device.memories.saveMemory({ photo })

  expect([photo.fullUri, photo.thumbUri].filter(hasFile)).toEqual([])
})

test('unsaved photos count as unsynced work', async ({ harness }) => {
  const { device, pickPhotos } = await createScenario(harness)

  await pickPhotos()

  expect(await device.sync.countUnsyncedItems()).toBe(3)
})

test('a photo that is picked twice is saved once', async ({ harness }) => {
  const { device, pickPhotos, saveBatch } = await createScenario(harness)

  await saveBatch(await pickPhotos(['red', 'red']))

  expect(await device.memories.countMemories()).toBe(1)
})

test('a photo that another device saved from a draft is skipped and named', async ({ harness }) => {
  const { user, device, prepareColor, pickPhotos, saveBatch } = await createScenario(harness)
  const tablet = await user.createDevice()
  const draftId = randomUUID()
  await tablet.drafts.attachPhoto(draftId, await prepareColor('green'))
  await tablet.memories.saveMemory({ id: draftId })
  await harness.runUntilIdle()
  const id = await pickPhotos()

  await saveBatch(id)

  expect(await device.photoBatches.listSkippedPhotos(id)).toEqual([
    { name: 'green.jpg', reason: 'duplicate' },
  ])
})

test('the photo of a deleted memory is saved again', async ({ harness }) => {
  const { device, prepareColor, pickPhotos, saveBatch } = await createScenario(harness)
  const { id } = await device.memories.saveMemory({ photo: await prepareColor('red') })
  await device.memories.deleteMemory(id)

  await saveBatch(await pickPhotos(['red']))

  expect(await device.memories.countMemories()).toBe(1)
})

test.for([
  { code: 'invalid_image', reason: 'unreadable' },
  { code: 'image_too_large', reason: 'tooLarge' },
] as const)('$code skips only that photo', async ({ code, reason }, { harness }) => {
  const { device, preparePhoto, pickPhotos, saveBatch } = await createScenario(harness)
  preparePhoto.mockRejectedValueOnce(new AppError(code))
  const id = await pickPhotos()

  await saveBatch(id)

  expect(await device.photoBatches.listSkippedPhotos(id)).toEqual([{ name: 'red.jpg', reason }])
  expect(await device.memories.countMemories()).toBe(2)
})

test('full storage pauses the batch and skips nothing', async ({ harness }) => {
  const { device, preparePhoto, pickPhotos, saveBatch } = await createScenario(harness)
  preparePhoto.mockRejectedValueOnce(new AppError('storage_full'))

  await saveBatch(await pickPhotos())

  expect(await device.photoBatches.listBatches()).toMatchObject([
    { status: 'storageFull', skippedCount: 0 },
  ])
})

test('the plan limit pauses the batch and makes no draft', async ({ createHarness }) => {
  const harness = await createHarness(THREE_MEMORY_PLAN)
  const { device, pickPhotos, saveBatch } = await createScenario(harness, { memoryCount: 2 })

  await saveBatch(await pickPhotos())

  expect(await device.photoBatches.listBatches()).toMatchObject([
    { status: 'limitReached', savedCount: 1 },
  ])
  expect(await device.drafts.listDrafts()).toEqual([])
})

/** Saves and closes a batch of three offline, while another device takes two of three slots. */
async function exceedLimitOffline(harness: Harness) {
  const scenario = await createScenario(harness)
  const { user, device, pickPhotos, saveBatch } = scenario
  device.network.disconnect()
  const id = await pickPhotos()
  await saveBatch(id)
  await device.photoBatches.closeBatch(id)
  const noteIds = [await user.saveMemory({ text: 'One' }), await user.saveMemory({ text: 'Two' })]
  device.network.reconnect()
  await harness.runUntilIdle()
  return { ...scenario, id, noteIds }
}

test('photos that the server rejects return to their batch', async ({ createHarness }) => {
  const { device } = await exceedLimitOffline(await createHarness(THREE_MEMORY_PLAN))

  expect(await device.photoBatches.listBatches()).toMatchObject([
    { status: 'limitReached', savedCount: 1, totalCount: 3 },
  ])
  expect(await device.drafts.listDrafts()).toEqual([])
})

test('rejected photos are saved once there is room', async ({ createHarness }) => {
  const harness = await createHarness(THREE_MEMORY_PLAN)
  const { device, id, noteIds, saveBatch } = await exceedLimitOffline(harness)
  for (const noteId of noteIds) await device.memories.deleteMemory(noteId)

  await saveBatch(id)
  await harness.runUntilIdle()

  const memories = await device.memories.listMemories({ hasPhoto: true })
  expect(memories.map(({ aiState }) => aiState)).toEqual(['done', 'done', 'done'])
})

test('a capture made during a batch uploads first', async ({ harness }) => {
  const { device, pickPhotos, saveBatch, interruptSecondPhoto } = await createScenario(harness)
  const id = randomUUID()
  interruptSecondPhoto(async () =>
    device.memories.saveMemory({ id, photo: await harness.createPhoto() }),
  )
  await saveBatch(await pickPhotos())
  const uploadPaths: string[] = []
  device.network.intercept((request, forward) => {
    if (request.method === 'PUT') uploadPaths.push(getPath(request))
    return forward()
  })

  await device.sync.syncNow()

  expect(uploadPaths[0]).toContain(id)
})

test('a note is pushed before earlier bulk items', async ({ harness }) => {
  const { device } = await createScenario(harness)
  await device.memories.saveMemory({ text: 'Imported', isBulk: true })
  await device.memories.saveMemory({ text: 'Typed' })
  const pushedTexts: string[] = []
  device.network.intercept(async (request, forward) => {
    if (getPath(request) === PUSH_PATH) {
      const { mutations }: any = await request.clone().json()
      pushedTexts.push(...mutations.map(({ args }: any) => args.text))
    }
    return forward()
  })

  await device.sync.pushPending()

  expect(pushedTexts).toEqual(['Typed', 'Imported'])
})

test('an edit never overtakes the bulk item that it changes', async ({ harness }) => {
  const { device } = await createScenario(harness)
  const { id } = await device.memories.saveMemory({ text: 'Imported', isBulk: true })
  await device.memories.editMemory({ id, changes: { text: 'Edited' } })
  await device.memories.saveMemory({ text: 'Typed' })

  await harness.runUntilIdle()

  expect(await device.memories.getMemory(id)).toMatchObject({ text: 'Edited', aiState: 'done' })
})

test('the text of a batch whose photos were all skipped becomes a draft', async ({ harness }) => {
  const { device, pickPhotos, saveBatch } = await createScenario(harness)
  await saveBatch(await pickPhotos())
  const duplicateBatchId = await pickPhotos()
  await saveBatch(duplicateBatchId, { text: 'Boxes in the attic' })

  await device.photoBatches.closeBatch(duplicateBatchId)

  expect(await device.drafts.listDrafts()).toMatchObject([{ text: 'Boxes in the attic' }])
})
