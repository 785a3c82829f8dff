import { Readable } from 'node:stream'
import { exportLinkSchema } from '@memory-companion/domain/exportLink'
import { addSeconds } from 'date-fns/addSeconds'
import type { FastifyReply } from 'fastify'
import { z } from 'zod'
import { getAccount } from '../account/getAccount'
import { isAccountDeletedError } from '../account/isAccountDeletedError'
import { authenticateExportToken } from '../auth/authenticateRequest'
import { signToken } from '../auth/tokens'
import type { Api, SignedInApi } from '../http/api'
import { createOpenApiTransform } from '../http/openApi'
import { createRateLimiter } from '../http/rateLimiter'
import { describeError } from '../logging/describeError'
import type { Services } from '../services'
import { generateExport, getExportFileName, type ExportServices } from './generateExport'

const FILE_PATH = '/account/export-file'
const ZIP_TYPE = 'application/zip'
// A browser keeps the link in its download history, so it expires as soon as is practical.
const LINK_LIFETIME_SECONDS = 60

type RouteServices = ExportServices & Pick<Services, 'pool'>

const zipRouteConfig = {
  swaggerTransform: createOpenApiTransform({
    response: {
      200: { content: { [ZIP_TYPE]: { schema: z.string().meta({ format: 'binary' }) } } },
    },
  }),
}

export function registerExportRoutes(api: SignedInApi, services: RouteServices): void {
  const { clock, config } = services
  const rateLimiter = createRateLimiter(services, 'exportsPerUser')

  api.get(
    '/account/export',
    {
      schema: { summary: 'Download all data of the account as a ZIP archive' },
      config: zipRouteConfig,
      // Fastify's HEAD route would generate the whole archive.
      exposeHeadRoute: false,
    },
    async ({ userId }, reply) => {
      await rateLimiter.countRequest(userId)
      return sendExport(services, userId, reply)
    },
  )

  api.get(
    '/account/export-link',
    {
      schema: {
        summary: 'Get a signed link to the ZIP archive, for a download without headers',
        response: { 200: exportLinkSchema },
      },
    },
    async ({ userId, sessionId }) => {
      await rateLimiter.countRequest(userId)
      const expiresAt = addSeconds(clock.now(), LINK_LIFETIME_SECONDS)
      const claims = { userId, sessionId, generation: 0 }
      const token = await signToken(services, 'export', claims, expiresAt)
      return {
        url: `${config.publicUrl}/v1${FILE_PATH}?token=${token}`,
        fileName: getExportFileName(await getAccount(services, userId), clock.now()),
      }
    },
  )
}

/** The target of an export link. */
export function registerExportFileRoute(api: Api, services: RouteServices): void {
  const rateLimiter = createRateLimiter(services, 'exportsPerUser')

  api.get(
    FILE_PATH,
    {
      schema: {
        summary: 'Download the ZIP archive through a signed link',
        querystring: z.object({ token: z.string().max(512) }),
      },
      config: zipRouteConfig,
      exposeHeadRoute: false,
    },
    async ({ query }, reply) => {
      const { userId } = await authenticateExportToken(services, query.token)
      // A separate key, so that every link that was issued within the limit can be used.
      await rateLimiter.countRequest(`download:${userId}`)
      return sendExport(services, userId, reply)
    },
  )
}

/** A failure after the first byte destroys the connection, so the download fails visibly. */
async function sendExport(
  services: ExportServices,
  userId: string,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const account = await getAccount(services, userId)
  const fileName = getExportFileName(account, services.clock.now())
  const archive = Readable.from(generateExport(services, account), { objectMode: false })
  archive.once('error', (error) => {
    if (isAccountDeletedError(error)) return
    services.logger.error({ userId, error: describeError(error) }, 'Export failed')
  })
  return reply
    .type(ZIP_TYPE)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(archive)
}
