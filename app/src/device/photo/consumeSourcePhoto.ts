import type { SourcePhoto } from '@memory-companion/client/photoBatches/photoBatch'
import type { PreparedPhoto } from '@memory-companion/client/photos/preparedPhoto'
import { deleteTemporaryFile } from '../deleteTemporaryFile'
import { preparePhoto } from './preparePhoto'

/** Runs `preparePhoto`, and deletes the temporary source, which still contains the GPS position. */
export async function consumeSourcePhoto({ uri }: SourcePhoto): Promise<PreparedPhoto> {
  try {
    return await preparePhoto(uri)
  } finally {
    await deleteTemporaryFile(uri)
  }
}
