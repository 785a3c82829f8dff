import type { Language } from '@memory-companion/domain/account'

/** OCR that runs on our own server, so it needs no AI consent. */
export interface PhotoTextReader {
  /** Resolves to the lines of text in a JPEG, in reading order. Rejects when `signal` aborts. */
  readLines(image: Uint8Array, language: Language, signal: AbortSignal): Promise<string[]>
}
