import { randomUUID } from 'node:crypto'
import * as fs from 'node:fs/promises'
import path from 'node:path'
import type { MediaStore } from '@memory-companion/server/interfaces/mediaStore'

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  const rootPath = path.resolve(rootDirectory)

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootPath, key)
    if (!filePath.startsWith(rootPath + path.sep)) {
      throw new Error(`Media key "${key}" is not below the root directory`)
    }
    return filePath
  }

  return {
    async writeFile(key, bytes) {
      await writeFileAtomically(resolveKey(key), bytes)
    },
    async readFile(key) {
      return fs.readFile(resolveKey(key)).catch(ignoreMissingFile)
    },
    async hasFile(key) {
      return (await fs.stat(resolveKey(key)).catch(ignoreMissingFile)) !== null
    },
    async deleteDirectory(directoryKey) {
      await fs.rm(resolveKey(directoryKey), { recursive: true, force: true })
    },
  }
}

async function writeFileAtomically(filePath: string, bytes: Uint8Array): Promise<void> {
  const directory = path.dirname(filePath)
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`
  await fs.mkdir(directory, { recursive: true, mode: 0o700 })
  try {
    await fs.writeFile(temporaryPath, bytes, { flush: true, mode: 0o600 })
    await fs.rename(temporaryPath, filePath)
  } catch (error) {
    await fs.rm(temporaryPath, { force: true })
    throw error
  }
  await syncDirectory(directory)
}

/** Makes a rename durable. The device may delete its copy once the upload is confirmed. */
async function syncDirectory(directory: string): Promise<void> {
  // Windows does not support fsync on a directory.
  if (process.platform === 'win32') return
  const handle = await fs.open(directory, 'r')
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null
  throw error
}
