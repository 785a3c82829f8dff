import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pathToFileURL } from 'node:url'
import type { FileStore } from '@memory-companion/client/platform'
import { AppError } from '@memory-companion/domain/appError'

/** Stores files under `directory`, and transfers them with `fetch`. URIs are `file:` URLs. */
export function createNodeFileStore(directory: string, fetch: typeof globalThis.fetch): FileStore {
  const importedUris = new Set<string>()

  async function writeAtomically(path: string, bytes: Uint8Array): Promise<void> {
    const targetPath = join(directory, path)
    const temporaryPath = `${targetPath}.${randomUUID()}.tmp`
    await mkdir(dirname(targetPath), { recursive: true })
    try {
      await writeFile(temporaryPath, bytes)
    } catch (cause) {
      await rm(temporaryPath, { force: true })
      if ((cause as NodeJS.ErrnoException).code !== 'ENOSPC') throw cause
      throw new AppError('storage_full', 'File write failed with ENOSPC', { cause })
    }
    await rename(temporaryPath, targetPath)
  }

  return {
    async importFile(sourceUri, path) {
      await writeAtomically(path, await readFile(new URL(sourceUri)))
      importedUris.add(sourceUri)
    },
    deleteTemporaryFile: (uri) => rm(new URL(uri), { force: true }),
    async deleteTemporaryFiles() {
      for (const uri of importedUris) await rm(new URL(uri), { force: true })
    },
    async getFileUri(path) {
      const absolutePath = join(directory, path)
      return existsSync(absolutePath) ? pathToFileURL(absolutePath).href : null
    },
    deletePath: (path) => rm(join(directory, path), { recursive: true, force: true }),
    async uploadFile(path, url, signal) {
      const body = new Uint8Array(await readFile(join(directory, path)))
      const request = { method: 'PUT', headers: { 'content-type': 'image/jpeg' }, body, signal }
      const response = await fetch(url, request).catch(throwNetworkError)
      await response.body?.cancel()
      return response.status
    },
    async downloadFile(url, path, signal) {
      const response = await fetch(url, { signal }).catch(throwNetworkError)
      const body = await response.arrayBuffer().catch(throwNetworkError)
      const contentType = response.headers.get('content-type')
      if (response.status !== 200 || contentType !== 'image/jpeg') {
        throw new AppError(
          'service_unavailable',
          `Download returned status ${response.status} with content type ${contentType}`,
        )
      }
      await writeAtomically(path, new Uint8Array(body))
    },
  }
}

function throwNetworkError(cause: unknown): never {
  throw new AppError('network_unavailable', 'File transfer received no response', { cause })
}
