import { fileURLToPath } from 'node:url'
import formBody from '@fastify/formbody'
import staticFiles from '@fastify/static'
import Fastify from 'fastify'
import { ZodError } from 'zod'
import type { Backend } from '../startBackend'
import { LOOPBACK_HOST, throwPortError } from '../startup/ports'
import { registerConsoleRoutes } from './consoleRoutes'
import { isTrustedRequest } from './isTrustedRequest'

interface DevConsole {
  url: string
  close(): Promise<void>
}

export async function startDevConsole(backend: Backend, port: number): Promise<DevConsole> {
  const server = Fastify({ forceCloseConnections: true })
  server.addHook('onRequest', async (request, reply) => {
    reply.header('content-security-policy', "default-src 'self'; frame-ancestors 'none'")
    reply.header('cache-control', 'no-store')
    if (!isTrustedRequest(request)) return reply.status(403).send('Cross-site request rejected')
  })
  server.setErrorHandler((error, _request, reply) =>
    error instanceof ZodError ? reply.status(400).send(error) : reply.send(error),
  )
  await server.register(formBody)
  await server.register(staticFiles, { root: fileURLToPath(new URL('public', import.meta.url)) })
  registerConsoleRoutes(server, backend)

  const url = await server
    .listen({ host: LOOPBACK_HOST, port })
    .catch((error: unknown) => throwPortError('DEV_CONSOLE_PORT', port, error))
  return { url, close: () => server.close() }
}
