import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { describe, expect } from 'vitest'
import { createPhoto, createPhotoFiles } from '../../harness/createPhoto'
import { createSmallDisk, type SmallDisk } from './support/createSmallDisk'
import { listIntactPhotoIds, listMemoryIds, saveMemory } from './support/memoryRequests'
import { test as baseTest } from './support/test'

const PHOTO_OPTIONS = {
  image: fileURLToPath(new URL('../../fixtures/routerLabel.jpg', import.meta.url)),
}
/** Less than the photo's size, so that its write fails midway. */
const PARTIAL_WRITE_BYTES = 8192
const STORAGE_FULL = { code: 'storage_full' }

const test = baseTest.extend<{ disk: SmallDisk }>({
  disk: async ({}, use) => {
    const disk = await createSmallDisk()
    await use(disk)
    await disk.deleteDirectory()
  },
})

describe('a full media disk', () => {
  test('rejects an upload with 503 and keeps no partial file', async ({ disk, deployment }) => {
    const MEDIA_DIR = join(disk.directory, 'media')
    await deployment.startProcess({ PROCESS_ROLE: 'api', MEDIA_DIR })
    const user = await deployment.signIn()
    const id = await saveMemory(user, { hasPhoto: true })
    await disk.fillDisk({ freeBytes: PARTIAL_WRITE_BYTES })

    const upload = user.uploadPhoto(id, await createPhotoFiles(PHOTO_OPTIONS))

    await expect(upload).rejects.toThrow(/503.*service_unavailable/)
    const entries = await readdir(MEDIA_DIR, { recursive: true, withFileTypes: true })
    expect(entries.filter((entry) => entry.isFile())).toEqual([])
  })

  test('delays only the photo, which the device keeps until there is space', async ({
    disk,
    deployment,
    createDevice,
    temporaryDirectory,
  }) => {
    await deployment.startProcess({ PROCESS_ROLE: 'api', MEDIA_DIR: join(disk.directory, 'media') })
    const [user, device] = [await deployment.signIn(), await createDevice()]
    await disk.fillDisk()
    const photo = await device.memories.saveMemory({ photo: await createPhoto(temporaryDirectory) })
    const note = await device.memories.saveMemory({ text: 'Passport in the desk' })

    await device.sync.syncNow()

    expect(await listMemoryIds(user)).toEqual([photo.id, note.id].sort())
    expect(await device.sync.countUnsyncedItems()).toBe(1)

    await disk.freeSpace()
    await device.memories.retryMemory(photo.id)
    await device.sync.syncNow()

    expect(await listIntactPhotoIds(user)).toEqual([photo.id])
  })
})

describe('full storage on the device', () => {
  test.beforeEach(async ({ deployment }) => {
    await deployment.startProcess({ PROCESS_ROLE: 'api' })
  })

  test('fails a save with storage_full, and the same save succeeds once there is space', async ({
    disk,
    deployment,
    createDevice,
    temporaryDirectory,
  }) => {
    const [user, device] = [await deployment.signIn(), await createDevice(disk.directory)]
    const capture = { text: 'Router', photo: await createPhoto(temporaryDirectory, PHOTO_OPTIONS) }
    const failures: unknown[] = []
    let savedId: string | undefined

    // Each attempt has one more block, and so fails at a later write.
    for (let freeBytes = 0; !savedId; freeBytes += 4096) {
      await disk.fillDisk({ freeBytes })
      try {
        savedId = (await device.memories.saveMemory(capture)).id
      } catch (error) {
        expect(error).toMatchObject(STORAGE_FULL)
        failures.push(error)
      }
      await disk.freeSpace()
      await device.sync.syncNow()
    }

    expect(failures.length).toBeGreaterThan(1)
    expect(await listMemoryIds(user)).toEqual([savedId])
    expect(await listIntactPhotoIds(user)).toEqual([savedId])
  })

  test('keeps the library readable across a restart', async ({ disk, createDevice }) => {
    const device = await createDevice(disk.directory)
    const { id } = await device.memories.saveMemory({ text: 'Passport in the desk' })
    await disk.fillDisk()

    await device.restart()

    expect(await device.memories.listMemories()).toMatchObject([{ id }])
  })

  test('loses and duplicates nothing in a sync', async ({ disk, deployment, createDevice }) => {
    const [user, device] = [await deployment.signIn(), await createDevice(disk.directory)]
    const { id: localId } = await device.memories.saveMemory({ text: 'Passport in the desk' })
    const expectedIds = [localId, await saveMemory(user)].sort()
    await disk.fillDisk()

    await device.sync.syncNow()
    await disk.freeSpace()
    await device.sync.syncNow()

    const deviceIds = (await device.memories.listMemories()).map(({ id }) => id)
    expect(deviceIds.sort()).toEqual(expectedIds)
    expect(await listMemoryIds(user)).toEqual(expectedIds)
  })
})
