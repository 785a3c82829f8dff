import { gunzipSync } from 'node:zlib'
import { startHttpServer } from './startHttpServer'

interface ExpoRequest {
  path: string | undefined
  authorization: string | undefined
  body: any
}

/** Null leaves the request unanswered. */
export type ExpoHandler = (request: ExpoRequest) => { status?: number; body: unknown } | null

/** Starts a loopback server with the wire format of Expo's push service. */
export async function startExpoServer(handleRequest: ExpoHandler) {
  const requests: ExpoRequest[] = []
  const server = await startHttpServer(({ url: path, headers }, bytes, outgoing) => {
    const json = headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes
    const request = { path, authorization: headers.authorization, body: JSON.parse(String(json)) }
    requests.push(request)
    const response = handleRequest(request)
    if (!response) return
    const { status = 200, body } = response
    outgoing.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body))
  })
  return { origin: server.url, requests, close: server.close }
}
