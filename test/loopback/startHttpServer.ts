import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'
import { LOOPBACK_HOST } from '@memory-companion/dev/startup/ports'

type RequestHandler = (request: IncomingMessage, body: Buffer, response: ServerResponse) => unknown

/** Listens on a free loopback port, and calls `handleRequest` once a request's body is complete. */
export async function startHttpServer(handleRequest: RequestHandler) {
  const server = createServer((request, response) => {
    void buffer(request).then(
      (body) => handleRequest(request, body, response),
      () => response.destroy(),
    )
  })
  await once(server.listen(0, LOOPBACK_HOST), 'listening')
  const { port } = server.address() as AddressInfo
  return {
    port,
    url: `http://${LOOPBACK_HOST}:${port}`,
    async close() {
      const closed = once(server.close(), 'close')
      server.closeAllConnections()
      await closed
    },
  }
}
