import type { PickedFile } from '@memory-companion/client/imports/generateChunks'
import type { Harness } from '../../harness/createHarness'
import type { UserOptions } from '../../harness/createTestUser'
import { test as baseTest } from '../../harness/test'
import type { Files } from './importFixtures'

function createPickedFiles(files: Files): PickedFile[] {
  return Object.entries(files).map(([name, content]) => {
    const bytes = Buffer.from(content)
    return {
      name,
      size: bytes.length,
      readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    }
  })
}

/** A user whose device imports through the real client. */
export async function createImporter(harness: Harness, options?: UserOptions) {
  const user = await harness.createUser(options)
  const device = await user.createDevice()

  async function runJobs() {
    await harness.runUntilIdle()
    const status = await device.imports.getCurrentImport()
    if (!status) throw new Error('The account has no import')
    return status
  }

  function uploadFiles(files: Files, signal = new AbortController().signal) {
    return device.imports.createImport(createPickedFiles(files), { signal, onProgress() {} })
  }

  async function previewFiles(files: Files) {
    await uploadFiles(files)
    return runJobs()
  }

  async function importFiles(files: Files) {
    await device.imports.startImport((await previewFiles(files)).id)
    const status = await runJobs()
    return { ...status, memories: await device.memories.listMemories() }
  }

  return { user, device, runJobs, uploadFiles, previewFiles, importFiles }
}

export const test = baseTest.extend<{ importer: Awaited<ReturnType<typeof createImporter>> }>({
  importer: async ({ harness }, use) => use(await createImporter(harness)),
})
