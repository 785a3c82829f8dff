import { NoSuchKey, NotFound, S3 } from '@aws-sdk/client-s3'
import { AppError } from '@memory-companion/domain/appError'
import type { MediaStore } from '@memory-companion/server/interfaces/mediaStore'

const DEFAULT_TIMEOUT_MS = 30_000
const DELETE_BATCH_SIZE = 25

export interface S3Options {
  endpoint: string
  region: string
  bucket: string
  accessKeyId: string
  secretAccessKey: string
  /** Puts the bucket in the path instead of the host name. */
  forcePathStyle: boolean
  /** The limit of one request, including its retries and its response body. */
  timeoutMs?: number
}

interface S3MediaStore extends MediaStore {
  /** Rejects unless the bucket exists and the credentials may list it. */
  checkBucket(): Promise<void>
}

/** Every failure of the service becomes `service_unavailable`, so devices retry. */
export function createS3MediaStore(options: S3Options): S3MediaStore {
  const { endpoint, region, forcePathStyle, accessKeyId, secretAccessKey } = options
  const { bucket: Bucket, timeoutMs = DEFAULT_TIMEOUT_MS } = options
  const s3 = new S3({
    endpoint,
    region,
    forcePathStyle,
    credentials: { accessKeyId, secretAccessKey },
    // Not every S3-compatible service supports the CRC headers. The signature covers the body.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  })

  async function sendRequest<Result>(
    request: (requestOptions: { abortSignal: AbortSignal }) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await request({ abortSignal: AbortSignal.timeout(timeoutMs) })
    } catch (cause) {
      throw new AppError('service_unavailable', 'The media store is unavailable', { cause })
    }
  }

  return {
    async checkBucket() {
      await sendRequest((requestOptions) => s3.headBucket({ Bucket }, requestOptions))
    },
    async writeFile(key, bytes) {
      const input = { Bucket, Key: validateKey(key), Body: bytes }
      await sendRequest((requestOptions) => s3.putObject(input, requestOptions))
    },
    async readFile(key) {
      const input = { Bucket, Key: validateKey(key) }
      return sendRequest(async (requestOptions) => {
        const object = await s3.getObject(input, requestOptions).catch(ignoreMissingObject)
        return object?.Body?.transformToByteArray() ?? null
      })
    },
    async hasFile(key) {
      const input = { Bucket, Key: validateKey(key) }
      const object = await sendRequest((requestOptions) =>
        s3.headObject(input, requestOptions).catch(ignoreMissingObject),
      )
      return object !== null
    },
    async deleteDirectory(directoryKey) {
      const input = { Bucket, Prefix: `${validateKey(directoryKey)}/`, MaxKeys: DELETE_BATCH_SIZE }
      let continuationToken: string | undefined
      do {
        const page = await sendRequest((requestOptions) =>
          s3.listObjectsV2({ ...input, ContinuationToken: continuationToken }, requestOptions),
        )
        // DeleteObjects would need the CRC headers.
        await Promise.all(
          (page.Contents ?? []).map(({ Key }) =>
            sendRequest((requestOptions) => s3.deleteObject({ Bucket, Key }, requestOptions)),
          ),
        )
        continuationToken = page.NextContinuationToken
      } while (continuationToken)
    },
  }
}

function validateKey(key: string): string {
  if (key.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`Media key "${key}" is not below the root directory`)
  }
  return key
}

function ignoreMissingObject(error: unknown): null {
  if (error instanceof NoSuchKey || error instanceof NotFound) return null
  throw error
}
