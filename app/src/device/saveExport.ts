import { AppError } from '@memory-companion/domain/appError'
import type { ExportLink } from '@memory-companion/domain/exportLink'
import { Directory, File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { isDiskFull } from './mapWriteError'
import { ensureTemporaryDirectory } from './temporaryFiles'

export interface SaveExportOptions {
  signal: AbortSignal
  onProgress: (byteCount: number) => void
}

/** Downloads the archive to a file, and opens the share sheet for it. */
export async function saveExport(
  { url, fileName }: ExportLink,
  { signal, onProgress }: SaveExportOptions,
): Promise<void> {
  // The receiving app can read the file after the sheet closes, so it stays until the next export.
  const directory = new Directory(ensureTemporaryDirectory(), 'export')
  if (directory.exists) directory.delete()
  directory.create()

  const file = new File(directory, fileName)
  try {
    await File.downloadFileAsync(url, file, {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    })
  } catch {
    const code = isDiskFull() ? 'storage_full' : 'network_unavailable'
    if (file.exists) file.delete()
    // The cause is omitted because native error messages contain the signed URL.
    throw new AppError(code, 'The export download did not complete')
  }
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' })
}
