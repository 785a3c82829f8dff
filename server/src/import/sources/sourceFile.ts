import path from 'node:path/posix'
import { SkipError } from '../importErrors'

/** An uploaded file, or an entry of an uploaded archive. */
export interface SourceFile {
  path: string
  size: number
  modifiedAt?: string
  /** True if its archive has an `.obsidian` directory. */
  isInVault?: boolean
  readChunks(): AsyncIterable<Uint8Array>
}

/** Returns the extension in lower case, with its dot. */
export function getExtension(filePath: string): string {
  return path.extname(filePath).toLowerCase()
}

export async function readBytes(file: SourceFile, maxBytes: number): Promise<Buffer> {
  if (file.size > maxBytes) throw new SkipError('too_large')
  const chunks: Uint8Array[] = []
  for await (const chunk of file.readChunks()) chunks.push(chunk)
  return Buffer.concat(chunks)
}

export async function readText(file: SourceFile, maxBytes: number): Promise<string> {
  if (file.size > maxBytes) throw new SkipError('too_large')
  let text = ''
  for await (const chunk of readTextChunks(file)) text += chunk
  return text
}

/** Decodes UTF-8, with or without a byte-order mark. */
export async function* readTextChunks(file: SourceFile): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  try {
    for await (const chunk of file.readChunks()) yield decoder.decode(chunk, { stream: true })
    yield decoder.decode()
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException
    throw code === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? new SkipError('not_utf8') : error
  }
}
