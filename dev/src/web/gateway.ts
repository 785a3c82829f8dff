import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo, Socket } from 'node:net'
import type { FastifyInstance } from 'fastify'
import { throwPortError } from '../startup/ports'

// Fastify's default. With Node's 5 s, clients race the server's close of an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 72_000

/** The source of the web app: Metro or an exported build. */
export interface WebApp {
  handleRequest(request: IncomingMessage, response: ServerResponse): void
  handleUpgrade?(request: IncomingMessage, socket: Socket, head: Buffer): void
}

type Api = Pick<FastifyInstance, 'routing' | 'hasRoute'>

export interface Gateway {
  port: number
  mountApi(api: Api): void
  mountWebApp(webApp: WebApp): void
  close(): Promise<void>
}

/**
 * Serves the API and the web app from one origin. It binds its port before either exists, because
 * the API's configuration contains the port, and responds with 503 until the API is mounted.
 */
export async function startGateway(address: { host: string; port: number }): Promise<Gateway> {
  const sockets = new Set<Socket>()
  let mountedApi: Api | undefined
  let mountedWebApp: WebApp | undefined

  const server = createServer((request, response) => {
    if (!mountedApi) response.writeHead(503).end()
    else if (!mountedWebApp || isApiRequest(mountedApi, request))
      mountedApi.routing(request, response)
    else mountedWebApp.handleRequest(request, response)
  })
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS
  server.on('upgrade', (request, socket: Socket, head) => {
    if (mountedWebApp?.handleUpgrade) mountedWebApp.handleUpgrade(request, socket, head)
    else socket.destroy()
  })
  // `server.closeAllConnections` would omit upgraded sockets.
  server.on('connection', (socket) => {
    sockets.add(socket)
    socket.once('close', () => sockets.delete(socket))
  })

  await once(server.listen(address), 'listening').catch((error: unknown) =>
    throwPortError('PORT', address.port, error),
  )

  return {
    port: (server.address() as AddressInfo).port,
    mountApi(api) {
      mountedApi = api
    },
    mountWebApp(webApp) {
      mountedWebApp = webApp
    },
    async close() {
      for (const socket of sockets) socket.destroy()
      await once(server.close(), 'close')
    },
  }
}

function isApiRequest(api: Api, { method = 'GET', url = '/' }: IncomingMessage): boolean {
  const [path = '/'] = url.split('?')
  return path.startsWith('/v1/') || api.hasRoute({ method, url: path })
}
