import { MAX_UPLOAD_BYTES } from '@memory-companion/domain/photo'
import { z } from 'zod'
import type { Api } from '../http/api'
import { createOpenApiTransform } from '../http/openApi'
import { createRateLimiter } from '../http/rateLimiter'
import type { Services } from '../services'
import { linkParamsSchema, linkQuerySchema, verifyMediaLink } from './mediaLinks'
import { readPhotoFile, storePhotoFile, type MediaServices } from './photoFiles'

const FILE_PATH = '/media/files/:userId/:memoryId/:variant'
const JPEG_TYPE = 'image/jpeg'

const linkSchema = { params: linkParamsSchema, querystring: linkQuerySchema }
const binarySchema = z.string().meta({ format: 'binary' })

/** The targets of signed links. `api` must be a scope of its own, as its body parsers are replaced. */
export function registerMediaFileRoutes(
  api: Api,
  services: MediaServices & Pick<Services, 'pool'>,
): void {
  const rateLimiter = createRateLimiter(services, 'uploadsPerUser')
  api.removeAllContentTypeParsers()
  api.addContentTypeParser(JPEG_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  )

  api.put(
    FILE_PATH,
    {
      bodyLimit: MAX_UPLOAD_BYTES,
      schema: {
        ...linkSchema,
        summary: 'Upload a photo file through a signed link',
        consumes: [JPEG_TYPE],
        body: z.instanceof(Buffer),
      },
      config: {
        swaggerTransform: createOpenApiTransform({
          body: binarySchema,
          response: { 204: z.null() },
        }),
      },
      // This hook runs before the body is read.
      onRequest: async (request) => {
        const { userId } = verifyMediaLink(services, 'upload', request)
        await rateLimiter.countRequest(userId)
      },
    },
    async ({ params, body }, reply) => {
      await storePhotoFile(services, params, body)
      return reply.status(204).send()
    },
  )

  api.get(
    FILE_PATH,
    {
      schema: { summary: 'Download a photo file through a signed link' },
      config: {
        swaggerTransform: createOpenApiTransform({
          ...linkSchema,
          response: { 200: { content: { [JPEG_TYPE]: { schema: binarySchema } } } },
        }),
      },
    },
    async (request, reply) => {
      const file = verifyMediaLink(services, 'download', request)
      const bytes = await readPhotoFile(services, file)
      return reply.type(JPEG_TYPE).send(bytes)
    },
  )
}
