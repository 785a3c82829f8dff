import { IMPORT_CHUNK_BYTES, type ImportFile } from '@memory-companion/domain/import'

export interface PickedFile extends ImportFile {
  readBytes(offset: number, length: number): Promise<Uint8Array>
}

/** Yields the concatenation of `files` in chunks, and reads only one chunk at a time. */
export async function* generateChunks(
  files: PickedFile[],
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  let chunk = new Uint8Array(IMPORT_CHUNK_BYTES)
  let chunkLength = 0
  for (const file of files) {
    let offset = 0
    while (offset < file.size) {
      const length = Math.min(file.size - offset, IMPORT_CHUNK_BYTES - chunkLength)
      const bytes = await file.readBytes(offset, length)
      if (bytes.length === 0)
        throw new Error(`A file of size ${file.size} ends at offset ${offset}`)
      chunk.set(bytes, chunkLength)
      offset += bytes.length
      chunkLength += bytes.length
      if (chunkLength === IMPORT_CHUNK_BYTES) {
        yield chunk
        chunk = new Uint8Array(IMPORT_CHUNK_BYTES)
        chunkLength = 0
      }
    }
  }
  if (chunkLength > 0) yield chunk.slice(0, chunkLength)
}
