import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { compressFiles } from '@memory-companion/production/build/compressFiles'
import { startApi } from '@memory-companion/production/http/startApi'
import { monitoringSettingsSchema } from '@memory-companion/production/services/monitoring'
import { parseSettingGroups } from '@memory-companion/production/settings/parseSettingGroups'
import { processSettingsSchema } from '@memory-companion/production/settings/processSettings'
import { DEFAULT_RATE_LIMITS } from '@memory-companion/server/http/rateLimits'
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'

const INDEX_HTML = '<html><head></head><body>App</body></html>'
const SCRIPT_PATH = '/_expo/static/js/web/main-0123456789abcdef.js'
const SCRIPT = 'console.log("main")'

let webDirectory: string

beforeAll(async () => {
  webDirectory = await mkdtemp(join(tmpdir(), 'memory-companion-web-'))
  await mkdir(dirname(join(webDirectory, SCRIPT_PATH)), { recursive: true })
  await writeFile(join(webDirectory, SCRIPT_PATH), SCRIPT)
  await writeFile(join(webDirectory, 'index.html'), INDEX_HTML)
  await writeFile(join(webDirectory, 'icon.png'), 'icon')
  await compressFiles(webDirectory)
})

afterAll(() => rm(webDirectory, { recursive: true }))

/** Returns a `fetch` that sends what a TLS proxy on the loopback address would forward. */
async function startBehindProxy({ services }: Harness, environment = {}) {
  const settings = parseSettingGroups(
    { process: processSettingsSchema, monitoring: monitoringSettingsSchema },
    { PORT: '0', TRUSTED_PROXIES: '127.0.0.1', ...environment },
  )
  const api = await startApi(services, settings, webDirectory)
  onTestFinished(() => api.close())
  return (
    path: string,
    { headers = {}, ...init }: Omit<RequestInit, 'headers'> & { headers?: object } = {},
  ) =>
    fetch(api.listeningOrigin + path, {
      ...init,
      headers: { 'x-forwarded-proto': 'https', ...headers },
    })
}

test.for([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('Accept-Encoding "%s" gets the encoding %s', async ([accepted, expected], { harness }) => {
  const fetchPath = await startBehindProxy(harness)

  const response = await fetchPath(SCRIPT_PATH, { headers: { 'accept-encoding': accepted } })

  expect(response.headers.get('content-encoding')).toBe(expected)
  expect(response.headers.get('vary')).toContain('accept-encoding')
  expect(await response.text()).toBe(SCRIPT)
})

test.for([
  [SCRIPT_PATH, 'public, max-age=31536000, immutable'],
  ['/icon.png', 'public, max-age=0'],
  ['/', 'no-cache'],
] as const)('%s has Cache-Control "%s"', async ([path, expected], { harness }) => {
  const fetchPath = await startBehindProxy(harness)

  expect((await fetchPath(path)).headers.get('cache-control')).toBe(expected)
})

test('a route of the app gets the index page', async ({ harness }) => {
  const fetchPath = await startBehindProxy(harness)

  expect(await (await fetchPath('/memory/1/edit?from=a.b')).text()).toBe(INDEX_HTML)
})

test.for(['/v1/unknown', '/.well-known/unknown', '/_expo/static/js/web/main-old.js'])(
  '%s is not found',
  async (path, { harness }) => {
    const fetchPath = await startBehindProxy(harness)

    expect(await (await fetchPath(path)).json()).toMatchObject({ code: 'not_found' })
  },
)

test('the page has the security headers', async ({ harness }) => {
  const fetchPath = await startBehindProxy(harness)

  expect(Object.fromEntries((await fetchPath('/')).headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  })
})

test.for([
  ['/', 400],
  ['/v1/features', 400],
  ['/health', 200],
] as const)('an unencrypted request for %s gets %i', async ([path, expected], { harness }) => {
  const fetchPath = await startBehindProxy(harness)

  const response = await fetchPath(path, { headers: { 'x-forwarded-proto': 'http' } })

  expect(response.status).toBe(expected)
})

test('a request from an address outside TRUSTED_PROXIES is rejected', async ({ harness }) => {
  const fetchPath = await startBehindProxy(harness, { TRUSTED_PROXIES: '192.0.2.1' })

  expect(await (await fetchPath('/')).text()).toContain('TRUSTED_PROXIES')
})

test('clients behind the proxy have separate rate limits', async ({ createHarness }) => {
  const signInMailsPerIp = { maxRequests: 1, windowSeconds: 3600 }
  const harness = await createHarness({
    config: { rateLimits: { ...DEFAULT_RATE_LIMITS, signInMailsPerIp } },
  })
  const fetchPath = await startBehindProxy(harness)

  const statuses = []
  for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.1']) {
    const response = await fetchPath('/v1/auth/email/start', {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
      body: JSON.stringify({ email: 'noor@example.com' }),
    })
    statuses.push(response.status)
  }

  expect(statuses).toEqual([200, 200, 429])
})
