import {
  currentImportSchema,
  importStatusSchema,
  type ImportStatus,
} from '@memory-companion/domain/import'
import { z } from 'zod'
import type { CoreContext } from '../libraryContext'
import type { PickedFile } from './generateChunks'
import { uploadFiles, type UploadOptions } from './uploadFiles'

/** The server reads and imports the files, so every call needs the network. */
export interface LibraryImports {
  /** Replaces the current import, uploads `files` and requests their preview. */
  createImport(files: PickedFile[], options: UploadOptions): Promise<ImportStatus>
  getCurrentImport(): Promise<ImportStatus | null>
  startImport(id: string): Promise<ImportStatus>
  /** Stops the import and deletes its upload and report. Imported memories remain. */
  discardImport(id: string): Promise<void>
}

export function createImports(context: CoreContext): LibraryImports {
  const { api } = context

  function discardImport(id: string): Promise<void> {
    return api.sendRequest({
      method: 'DELETE',
      path: `/v1/imports/${id}`,
      responseSchema: z.void(),
    })
  }

  return {
    async createImport(files, options) {
      const { id } = await api.sendRequest({
        method: 'POST',
        path: '/v1/imports',
        body: { files: files.map(({ name, size, modifiedAt }) => ({ name, size, modifiedAt })) },
        responseSchema: importStatusSchema,
        signal: options.signal,
      })
      try {
        return await uploadFiles(context, id, files, options)
      } catch (error) {
        // If this request fails too, the server deletes the partial upload when it expires.
        await discardImport(id).catch(() => undefined)
        throw error
      }
    },
    async getCurrentImport() {
      const { status } = await api.sendRequest({
        method: 'GET',
        path: '/v1/imports/current',
        responseSchema: currentImportSchema,
      })
      return status
    },
    startImport: (id) =>
      api.sendRequest({
        method: 'POST',
        path: `/v1/imports/${id}/start`,
        body: {},
        responseSchema: importStatusSchema,
      }),
    discardImport,
  }
}
