import { idSchema } from '@memory-companion/domain/fieldSchemas'
import {
  currentImportSchema,
  IMPORT_CHUNK_BYTES,
  importStatusSchema,
  newImportSchema,
} from '@memory-companion/domain/import'
import { z } from 'zod'
import type { SignedInApi } from '../http/api'
import { createOpenApiTransform } from '../http/openApi'
import { createRateLimiter } from '../http/rateLimiter'
import type { MediaServices } from '../media/photoFiles'
import type { Services } from '../services'
import {
  buildImportStatus,
  createImport,
  discardImport,
  requestPreview,
  startImport,
} from './importLifecycle'
import { findCurrentImport } from './importRows'
import { storeChunk } from './uploadChunks'

const BINARY_TYPE = 'application/octet-stream'
const FILE_LIST_LIMIT_BYTES = 1024 * 1024

const paramsSchema = z.object({ id: idSchema })
const statusResponse = { 200: importStatusSchema }

type RouteServices = MediaServices & Pick<Services, 'pool'>

export function registerImportRoutes(api: SignedInApi, services: RouteServices): void {
  const rateLimiter = createRateLimiter(services, 'importsPerUser')

  api.post(
    '/imports',
    {
      bodyLimit: FILE_LIST_LIMIT_BYTES,
      schema: {
        summary: 'Create an import, and discard the previous one',
        body: newImportSchema,
        response: statusResponse,
      },
    },
    async ({ userId, body }) => {
      await rateLimiter.countRequest(userId)
      return buildImportStatus(services, await createImport(services, userId, body.files))
    },
  )

  api.get(
    '/imports/current',
    { schema: { summary: 'Get the status of the import', response: { 200: currentImportSchema } } },
    async ({ userId }) => {
      const row = await findCurrentImport(services.db, userId)
      return { status: row ? await buildImportStatus(services, row) : null }
    },
  )

  api.post(
    '/imports/:id/preview',
    {
      schema: {
        summary: 'Scan the uploaded files',
        params: paramsSchema,
        response: statusResponse,
      },
    },
    async ({ userId, params: { id } }) =>
      buildImportStatus(services, await requestPreview(services, { userId, id })),
  )

  api.post(
    '/imports/:id/start',
    {
      schema: {
        summary: 'Import the scanned files',
        params: paramsSchema,
        response: statusResponse,
      },
    },
    async ({ userId, params: { id } }) =>
      buildImportStatus(services, await startImport(services, { userId, id })),
  )

  api.delete(
    '/imports/:id',
    {
      schema: { summary: 'Stop an import, and delete its upload and report', params: paramsSchema },
      config: { swaggerTransform: createOpenApiTransform({ response: { 204: z.null() } }) },
    },
    async ({ userId, params: { id } }, reply) => {
      await discardImport(services, { userId, id })
      return reply.status(204).send()
    },
  )

  api.register((chunkApi: SignedInApi, _options, done) => {
    registerChunkRoute(chunkApi, services)
    done()
  })
}

/** `api` must be a scope of its own, as its body parsers are replaced. */
function registerChunkRoute(api: SignedInApi, services: RouteServices): void {
  api.removeAllContentTypeParsers()
  api.addContentTypeParser(BINARY_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  )
  api.put(
    '/imports/:id/chunks/:index',
    {
      bodyLimit: IMPORT_CHUNK_BYTES,
      schema: {
        summary: 'Upload the next 2 MiB of the concatenated files',
        consumes: [BINARY_TYPE],
        params: paramsSchema.extend({ index: z.coerce.number().int().nonnegative() }),
        body: z.instanceof(Buffer),
      },
      config: {
        swaggerTransform: createOpenApiTransform({
          body: z.string().meta({ format: 'binary' }),
          response: { 204: z.null() },
        }),
      },
    },
    async ({ userId, params: { id, index }, body }, reply) => {
      await storeChunk(services, { userId, id }, index, body)
      return reply.status(204).send()
    },
  )
}
