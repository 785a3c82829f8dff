import { IMPORT_CHUNK_BYTES } from '@memory-companion/domain/import'
import type { MediaStore } from '../../interfaces/mediaStore'
import { UploadReadError } from '../importErrors'
import type { ImportKey } from '../importRows'
import { getChunkKey } from '../uploadChunks'

const MAX_CACHED_CHUNK_COUNT = 4

/** Yields the bytes from `start` up to, but not including, `end`. */
export type RangeReader = (start: number, end: number) => AsyncIterable<Uint8Array>

/** Gives random access to an upload in the media store, without a copy on the local disk. */
export function createUploadReader(
  media: MediaStore,
  key: ImportKey,
  signal: AbortSignal,
): RangeReader {
  let recentChunks: { index: number; bytes: Uint8Array }[] = []

  async function fetchChunk(index: number): Promise<Uint8Array> {
    if (signal.aborted) throw new UploadReadError(`Import ${key.id} is aborted`)
    const bytes = await media.readFile(getChunkKey(key, index)).catch((cause: unknown) => {
      throw new UploadReadError(`Reading chunk ${index} of import ${key.id} failed`, { cause })
    })
    if (!bytes) throw new UploadReadError(`Chunk ${index} of import ${key.id} does not exist`)
    return bytes
  }

  async function readChunk(index: number): Promise<Uint8Array> {
    const cachedChunk = recentChunks.find((chunk) => chunk.index === index)
    const bytes = cachedChunk?.bytes ?? (await fetchChunk(index))
    const otherChunks = recentChunks.filter((chunk) => chunk.index !== index)
    recentChunks = [{ index, bytes }, ...otherChunks].slice(0, MAX_CACHED_CHUNK_COUNT)
    return bytes
  }

  return async function* readRange(start, end) {
    let position = start
    while (position < end) {
      const index = Math.floor(position / IMPORT_CHUNK_BYTES)
      const chunkStart = index * IMPORT_CHUNK_BYTES
      yield (await readChunk(index)).subarray(position - chunkStart, end - chunkStart)
      position = chunkStart + IMPORT_CHUNK_BYTES
    }
  }
}
