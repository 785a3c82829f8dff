import { EventEmitter, once } from 'node:events'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import type { Worker as WorkerThread } from 'node:worker_threads'
import type { Language } from '@memory-companion/domain/account'
import type { PhotoTextReader } from '@memory-companion/server/interfaces/photoTextReader'
import Tesseract from 'tesseract.js'

const MODEL_BY_LANGUAGE: Record<Language, string> = { en: 'eng', es: 'spa', de: 'deu', fr: 'fra' }
const SAUVOLA_THRESHOLDING = '2'
const MIN_WORD_CONFIDENCE = 60
const MIN_WORD_CHARACTER_COUNT = 3
/** Tesseract reads the borders and logos of a label as these symbols, apart from its words. */
const EDGE_ARTIFACT_PATTERN = /^[\s|~_“”‘’]*\s|\s[\s|~_“”‘’]*$/g
/** It also reads a vertical border as one of these. */
const BORDER_LETTER_PATTERN = /^[Il[\]]$/

/** The type declarations omit the thread. */
type TesseractWorker = Tesseract.Worker & { worker: WorkerThread }

/** Reads each photo in a thread of its own, so that no memory stays allocated between photos. */
export const tesseractReader: PhotoTextReader = {
  async readLines(image, language, signal) {
    const { blocks } = await recognizePage(image, MODEL_BY_LANGUAGE[language], signal)
    return (blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .filter((line) => line.words.some(isReliableWord))
      .map(getLineText)
  },
}

async function recognizePage(
  image: Uint8Array,
  model: string,
  signal: AbortSignal,
): Promise<Tesseract.Page> {
  // tesseract.js never settles its promises if the model fails to load or the thread crashes, so
  // every outcome is emitted here. `once` rejects at an `error` event and when `signal` aborts.
  const outcomes = new EventEmitter().on('error', () => {})
  function emitError(cause: unknown): void {
    outcomes.emit('error', new Error('Tesseract failed', { cause }))
  }

  const startup = startWorker(model, emitError)
  startup
    .then((worker) => {
      // A job for a terminated worker causes an unhandled rejection inside tesseract.js.
      signal.throwIfAborted()
      return worker.recognize(Buffer.from(image), { rotateAuto: true }, { blocks: true })
    })
    .then(({ data }) => outcomes.emit('page', data), emitError)
  try {
    const [page] = (await once(outcomes, 'page', { signal })) as [Tesseract.Page]
    return page
  } finally {
    startup.then((worker) => worker.terminate(), emitError)
  }
}

async function startWorker(
  model: string,
  onError: (error: unknown) => void,
): Promise<Tesseract.Worker> {
  const packageEntryPath = createRequire(import.meta.url).resolve(`@tesseract.js-data/${model}`)
  const worker = (await Tesseract.createWorker(model, Tesseract.OEM.LSTM_ONLY, {
    // Without a local `langPath`, tesseract.js downloads the model.
    langPath: join(dirname(packageEntryPath), '4.0.0_best_int'),
    cacheMethod: 'none',
    errorHandler: onError,
  })) as TesseractWorker
  worker.worker.on('error', onError)
  // Discards the engine's diagnostics, which would be mixed into the structured log.
  worker.worker.stderr.unpipe().resume()
  // The default, one threshold for the whole photo, loses a light label on a dark device.
  await worker.setParameters({ thresholding_method: SAUVOLA_THRESHOLDING })
  return worker
}

/** Tesseract reads textures such as foliage as short words of low confidence. */
function isReliableWord({ text, confidence }: Tesseract.Word): boolean {
  const characterCount = text.match(/[\p{L}\p{N}]/gu)?.length ?? 0
  return confidence >= MIN_WORD_CONFIDENCE && characterCount >= MIN_WORD_CHARACTER_COUNT
}

function getLineText({ words }: Tesseract.Line): string {
  return words
    .filter((word) => !isBorder(word, words))
    .map(({ text }) => text)
    .join(' ')
    .replace(EDGE_ARTIFACT_PATTERN, '')
}

/** A real "I" has a word within two word heights of it. */
function isBorder(word: Tesseract.Word, lineWords: Tesseract.Word[]): boolean {
  if (!BORDER_LETTER_PATTERN.test(word.text)) return false
  return lineWords
    .filter((other) => other !== word)
    .every(({ bbox }) => {
      const gap = Math.max(bbox.x0 - word.bbox.x1, word.bbox.x0 - bbox.x1)
      return gap > 2 * (bbox.y1 - bbox.y0)
    })
}
