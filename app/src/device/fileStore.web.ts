import type { FileStore } from '@memory-companion/client/platform'
import { AppError } from '@memory-companion/domain/appError'
import { createStore, get, promisifyRequest, set } from 'idb-keyval'
import { deleteTemporaryFile } from './deleteTemporaryFile'
import { downloadJpeg, runTransfer } from './transfers'

const blobStore = createStore('memory-companion', 'files')
const objectUrlByPath = new Map<string, string>()

export const fileStore: FileStore = {
  async importFile(sourceUri, path) {
    const response = await fetch(sourceUri)
    await writeBlob(path, await response.blob())
  },

  async getFileUri(path) {
    const blob = await get<Blob>(path, blobStore)
    if (!blob) return null
    const objectUrl = objectUrlByPath.get(path) ?? URL.createObjectURL(blob)
    objectUrlByPath.set(path, objectUrl)
    return objectUrl
  },

  async deletePath(path) {
    const descendantRange = IDBKeyRange.bound(`${path}/`, `${path}/\uffff`)
    await blobStore('readwrite', (store) => {
      store.delete(path)
      store.delete(descendantRange)
      return promisifyRequest(store.transaction)
    })
    for (const cachedPath of objectUrlByPath.keys()) {
      if (cachedPath === path || descendantRange.includes(cachedPath)) revokeObjectUrl(cachedPath)
    }
  },

  deleteTemporaryFile,
  // A browser has no temporary directory, and each object URL is revoked after its use.
  deleteTemporaryFiles: () => Promise.resolve(),

  async uploadFile(path, url, signal) {
    const body = await get<Blob>(path, blobStore)
    if (!body) throw new AppError('not_found', `No file exists at path ${path}`)
    const { status } = await runTransfer(() =>
      fetch(url, { method: 'PUT', headers: { 'Content-Type': 'image/jpeg' }, body, signal }),
    )
    return status
  },

  async downloadFile(url, path, signal) {
    const bytes = await downloadJpeg(url, signal)
    await writeBlob(path, new Blob([bytes], { type: 'image/jpeg' }))
  },
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  try {
    await set(path, blob, blobStore)
  } catch (error) {
    if (error instanceof DOMException && error.name === 'QuotaExceededError') {
      throw new AppError('storage_full', 'IndexedDB quota exceeded', { cause: error })
    }
    throw error
  }
  revokeObjectUrl(path)
}

function revokeObjectUrl(path: string): void {
  const objectUrl = objectUrlByPath.get(path)
  if (objectUrl) URL.revokeObjectURL(objectUrl)
  objectUrlByPath.delete(path)
}
