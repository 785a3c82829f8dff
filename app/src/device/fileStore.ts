import type { FileStore } from '@memory-companion/client/platform'
import { AppError } from '@memory-companion/domain/appError'
import { Directory, File, Paths } from 'expo-file-system'
import { deleteFile } from './deleteFile'
import { deleteTemporaryFile } from './deleteTemporaryFile'
import { generateTemporaryUri } from './generateTemporaryUri'
import { mapWriteError } from './mapWriteError'
import { deleteTemporaryFiles } from './temporaryFiles'
import { downloadJpeg, runTransfer } from './transfers'

export const fileStore: FileStore = {
  async importFile(sourceUri, path) {
    await writeAtomically(path, (temporaryFile) => new File(sourceUri).copy(temporaryFile))
  },

  async getFileUri(path) {
    const file = new File(resolvePath(path))
    return file.exists ? file.uri : null
  },

  async deletePath(path) {
    const uri = resolvePath(path)
    if (Paths.info(uri).isDirectory) new Directory(uri).delete()
    else deleteFile(uri)
  },

  deleteTemporaryFile,
  deleteTemporaryFiles,

  async uploadFile(path, url, signal) {
    const file = new File(resolvePath(path))
    if (!file.exists) throw new AppError('not_found', `No file exists at path ${path}`)
    const { status } = await runTransfer(() =>
      file.upload(url, {
        httpMethod: 'PUT',
        headers: { 'Content-Type': 'image/jpeg' },
        // On iOS the transfer continues while the app is suspended.
        sessionType: 'background',
        signal,
      }),
    )
    return status
  },

  async downloadFile(url, path, signal) {
    const bytes = await downloadJpeg(url, signal)
    await writeAtomically(path, (temporaryFile) => temporaryFile.write(bytes))
  },
}

// The result must not be persisted: iOS moves the document directory when the app is updated.
function resolvePath(path: string): string {
  return Paths.join(Paths.document, 'files', path)
}

async function writeAtomically(
  path: string,
  writeContent: (temporaryFile: File) => Promise<void> | void,
): Promise<void> {
  const temporaryUri = generateTemporaryUri('tmp')
  const destination = new File(resolvePath(path))
  try {
    await writeContent(new File(temporaryUri))
    destination.parentDirectory.create({ intermediates: true, idempotent: true })
    await new File(temporaryUri).move(destination, { overwrite: true })
  } catch (error) {
    throw mapWriteError(error)
  } finally {
    deleteFile(temporaryUri)
  }
}
