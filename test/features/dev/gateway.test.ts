import { once } from 'node:events'
import { createServer, get } from 'node:http'
import type { AddressInfo } from 'node:net'
import { createMetroProxy } from '@memory-companion/dev/web/metroProxy'
import { redirectLocalhost } from '@memory-companion/dev/web/redirectLocalhost'
import { expect, onTestFinished } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'

/** Mounts a fake Metro, which echoes on an upgraded connection and resets requests for `/reset`. */
async function mountFakeMetro(harness: Harness) {
  const metro = createServer((request, response) => {
    if (request.url === '/reset') request.socket.destroy()
    else response.end(`Metro: ${request.url}`)
  })
  metro.on('upgrade', (_request, socket) => {
    socket.write(
      'HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n',
    )
    socket.pipe(socket)
  })
  await once(metro.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void metro.close())
  const { port } = metro.address() as AddressInfo
  const webApp = createMetroProxy(Promise.resolve(`http://127.0.0.1:${port}`))
  harness.mountWebApp(redirectLocalhost(webApp, harness.url))
}

async function getFromLocalhost(harness: Harness, path: string, headers = {}) {
  const host = `localhost:${new URL(harness.url).port}`
  const request = get(`${harness.url}${path}`, { headers: { host, ...headers } })
  const [response] = await once(request, 'response')
  return response.resume()
}

test.for(['/', '/sign-in/link', '/main.bundle?platform=web'])(
  '%s is served by Metro',
  async (path, { harness }) => {
    await mountFakeMetro(harness)

    const response = await fetch(`${harness.url}${path}`)

    expect(await response.text()).toBe(`Metro: ${path}`)
  },
)

test.for(['/health', '/openapi.json?v=1', '/v1/unknown'])(
  '%s is served by the API',
  async (path, { harness }) => {
    await mountFakeMetro(harness)

    const response = await fetch(`${harness.url}${path}`)

    expect(response.headers.get('content-type')).toContain('application/json')
  },
)

test('a WebSocket reaches Metro', async ({ harness }) => {
  await mountFakeMetro(harness)
  const request = get(`${harness.url}/hot`, {
    headers: { connection: 'upgrade', upgrade: 'websocket' },
  })
  const [, socket] = await once(request, 'upgrade')

  socket.end('ping')

  expect(String(await once(socket, 'data'))).toBe('ping')
})

test('a failed connection to Metro gives a 502', async ({ harness }) => {
  await mountFakeMetro(harness)

  expect(await fetch(`${harness.url}/reset`)).toMatchObject({ status: 502 })
})

test('a page opened at localhost is redirected to the origin of mailed links', async ({
  harness,
}) => {
  await mountFakeMetro(harness)

  const response = await getFromLocalhost(harness, '/search?q=key', {
    'sec-fetch-mode': 'navigate',
  })

  expect(response.headers.location).toBe(`${harness.url}/search?q=key`)
})

test("a phone's request to localhost is not redirected", async ({ harness }) => {
  await mountFakeMetro(harness)

  const response = await getFromLocalhost(harness, '/')

  expect(response.statusCode).toBe(200)
})
