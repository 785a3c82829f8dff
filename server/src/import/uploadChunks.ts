import { AppError } from '@memory-companion/domain/appError'
import { IMPORT_CHUNK_BYTES, sumFileSizes } from '@memory-companion/domain/import'
import { getUserDirectoryKey } from '../media/mediaKeys'
import type { Services } from '../services'
import { deleteOrphanedDirectory } from './deleteOrphanedDirectory'
import { buildImportUpdate, getExpiryTime, getImport, type ImportKey } from './importRows'

/** It is below the user's directory, so deleting the account deletes it. */
export function getUploadDirectoryKey({ userId, id }: ImportKey): string {
  return `${getUserDirectoryKey(userId)}/import-${id}`
}

export function getChunkKey(key: ImportKey, index: number): string {
  return `${getUploadDirectoryKey(key)}/${index}.bin`
}

/** Chunks must arrive in order. Repeating one changes nothing. */
export async function storeChunk(
  services: Pick<Services, 'db' | 'media' | 'clock'>,
  key: ImportKey,
  index: number,
  bytes: Buffer,
): Promise<void> {
  const { db, media, clock } = services
  const { files, uploadedChunkCount } = await getImport(db, key)
  if (index < uploadedChunkCount) return
  if (index > uploadedChunkCount) {
    throw new AppError('upload_incomplete', `Expected chunk ${uploadedChunkCount}, not ${index}`)
  }
  const remainingBytes = Math.max(0, sumFileSizes(files) - index * IMPORT_CHUNK_BYTES)
  const expectedLength = Math.min(IMPORT_CHUNK_BYTES, remainingBytes)
  if (expectedLength === 0) throw new AppError('invalid_input', `The upload has no chunk ${index}`)
  if (bytes.length !== expectedLength) {
    throw new AppError(
      'invalid_input',
      `Chunk ${index} has ${bytes.length} bytes, not ${expectedLength}`,
    )
  }

  await media.writeFile(getChunkKey(key, index), bytes)
  const { numUpdatedRows } = await buildImportUpdate(db, key)
    .set((eb) => ({
      uploadedChunkCount: eb.fn<number>('greatest', ['uploadedChunkCount', eb.val(index + 1)]),
      expiresAt: getExpiryTime(clock.now().toISOString()),
    }))
    .executeTakeFirst()
  if (numUpdatedRows === 0n) {
    // A purge that ran during the write has missed this chunk.
    await deleteOrphanedDirectory(services, key.userId, getUploadDirectoryKey(key))
    throw new AppError('not_found', `Import ${key.id} is discarded`)
  }
}
