import { AppError, type ErrorCode } from '@memory-companion/domain/appError'

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff]
const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  403: 'invalid_media_link',
  404: 'not_found',
}

/** Runs a network operation, and maps its failure to `network_unavailable`. */
export async function runTransfer<Result>(transfer: () => Promise<Result>): Promise<Result> {
  try {
    return await transfer()
  } catch {
    // The cause is omitted because native error messages contain the signed URL.
    throw new AppError('network_unavailable', 'Photo transfer received no complete response')
  }
}

export async function downloadJpeg(
  url: string,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await runTransfer(() => fetch(url, { signal }))
  if (response.status !== 200) {
    const code = ERROR_CODE_BY_STATUS[response.status] ?? 'service_unavailable'
    throw new AppError(code, `Photo download returned status ${response.status}`)
  }

  const bytes = new Uint8Array(await runTransfer(() => response.arrayBuffer()))
  if (isTruncated(response, bytes)) {
    throw new AppError('network_unavailable', 'Photo download ended before its Content-Length')
  }
  // A captive portal responds with status 200 and an HTML page.
  if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new AppError('invalid_image', 'Photo download returned a body that is not a JPEG')
  }
  return bytes
}

/** On Android, Expo's `fetch` resolves with the partial body after a lost connection or an abort. */
function isTruncated({ headers }: Response, body: Uint8Array): boolean {
  if (headers.has('content-encoding')) return false
  return body.length < Number(headers.get('content-length'))
}
