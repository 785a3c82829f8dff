import {
  importStatusSchema,
  sumFileSizes,
  type ImportStatus,
} from '@memory-companion/domain/import'
import { z } from 'zod'
import { isTransientError } from '../api/apiErrors'
import type { ApiRequest } from '../api/sendJsonRequest'
import type { CoreContext } from '../libraryContext'
import { generateChunks, type PickedFile } from './generateChunks'

const CHUNK_TIMEOUT_MS = 120_000
/** The first retry is immediate, because suspending the app fails the request in flight. */
const RETRY_DELAYS_MS = [0, 2000, 10_000, 30_000, 60_000]

export interface UploadOptions {
  signal: AbortSignal
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void
}

/** Sends the content of `files` to the import `id`, and requests its preview. */
export async function uploadFiles(
  context: CoreContext,
  id: string,
  files: PickedFile[],
  { signal, onProgress }: UploadOptions,
): Promise<ImportStatus> {
  const totalByteCount = sumFileSizes(files)
  let sentByteCount = 0
  let chunkIndex = 0
  for await (const chunk of generateChunks(files)) {
    await sendWithRetries(context, {
      method: 'PUT',
      path: `/v1/imports/${id}/chunks/${chunkIndex}`,
      binaryBody: chunk,
      responseSchema: z.void(),
      timeoutMs: CHUNK_TIMEOUT_MS,
      signal,
    })
    chunkIndex++
    sentByteCount += chunk.length
    onProgress(sentByteCount / totalByteCount)
  }

  return sendWithRetries(context, {
    method: 'POST',
    path: `/v1/imports/${id}/preview`,
    body: {},
    responseSchema: importStatusSchema,
    signal,
  })
}

async function sendWithRetries<ResponseBody>(
  { api, platform, closeSignal }: CoreContext,
  request: ApiRequest<ResponseBody>,
): Promise<ResponseBody> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await api.sendRequest(request)
    } catch (error) {
      if (!isTransientError(error) || request.signal?.aborted || closeSignal.aborted) throw error
    }
    if (delayMs > 0) await new Promise<void>((resolve) => platform.clock.setTimer(resolve, delayMs))
  }
  return api.sendRequest(request)
}
