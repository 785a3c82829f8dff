import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'
import { gunzipSync } from 'node:zlib'
import { onTestFinished } from 'vitest'

interface ExpoRequest {
  path: string | undefined
  authorization: string | undefined
  body: any
}

/** Null leaves the request unanswered. */
export type ExpoHandler = (request: ExpoRequest) => { status?: number; body: unknown } | null

/** A loopback server with the wire format of Expo's push service. It stops with the test. */
export async function startFakeExpoServer(handleRequest: ExpoHandler) {
  const requests: ExpoRequest[] = []
  const server = createServer((incoming, outgoing) => {
    void buffer(incoming).then((bytes) => {
      const { url: path, headers } = incoming
      const json = headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes
      const request = { path, authorization: headers.authorization, body: JSON.parse(String(json)) }
      requests.push(request)
      const response = handleRequest(request)
      if (!response) return
      const { status = 200, body } = response
      outgoing.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body))
    })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  return { origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests }
}
