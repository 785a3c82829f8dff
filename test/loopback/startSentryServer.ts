import { gunzipSync } from 'node:zlib'
import { startHttpServer } from './startHttpServer'

/** Starts a fake of Sentry's envelope endpoint. */
export async function startSentryServer() {
  const envelopes: string[] = []
  const server = await startHttpServer(({ url, headers }, body, response) => {
    if (!url?.startsWith('/api/1/envelope/')) return response.writeHead(404).end()
    envelopes.push((headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body).toString())
    return response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}')
  })
  return {
    dsn: `${server.url.replace('://', '://publickey@')}/1`,
    envelopes,
    listEvents: () => envelopes.flatMap(parseEvents),
    close: server.close,
  }
}

/** An envelope is JSON lines, in which each payload follows its item header. */
function parseEvents(envelope: string) {
  const lines = envelope.split('\n').map((line) => JSON.parse(line))
  return lines.filter((_line, index) => lines[index - 1]?.type === 'event')
}
