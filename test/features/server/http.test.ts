import { once } from 'node:events'
import net, { type AddressInfo } from 'node:net'
import { MUTATION_ARGS_SCHEMAS } from '@memory-companion/domain/mutation'
import { createServer } from '@memory-companion/server/createServer'
import { connectDatabase } from '@memory-companion/server/db/connectDatabase'
import { migrateDatabase } from '@memory-companion/server/db/migrateDatabase'
import { DEFAULT_RATE_LIMITS } from '@memory-companion/server/http/rateLimits'
import { expect, onTestFinished, vi } from 'vitest'
import { test } from '../../harness/test'
import {
  createJpeg,
  getLinks,
  savePhotoMemory,
  startUpload,
  uploadFile,
} from './support/mediaRequests'
import { fetchOpenApiPaths, listRoutes } from './support/openApiRequests'
import { readError } from './support/readError'
import { buildCapture, buildCreateMutations, pullPage } from './support/syncRequests'

const INVALID_INPUT = { status: 400, code: 'invalid_input' }
const ONE_PER_MINUTE = { maxRequests: 1, windowSeconds: 60 }

test('/health is 200 while the database responds', async ({ harness }) => {
  expect((await fetch(`${harness.url}/health`)).status).toBe(200)
})

test('a database outage is a coded 503', async ({ harness }) => {
  const { accessToken } = await harness.signIn('ilse@example.com')
  const brokenDatabase = net.createServer((socket) => socket.destroy()).listen(0, '127.0.0.1')
  await once(brokenDatabase, 'listening')
  const { port } = brokenDatabase.address() as AddressInfo
  const connection = connectDatabase(`postgres://test@127.0.0.1:${port}/test`)
  const server = await createServer({ ...harness.services, ...connection })
  onTestFinished(async () => {
    await server.close()
    await connection.pool.end()
    brokenDatabase.close()
  })

  for (const url of ['/health', '/v1/sync/pull']) {
    const response = await server.inject({
      url,
      headers: { authorization: `Bearer ${accessToken}` },
    })
    expect(response.statusCode, url).toBe(503)
    expect(response.json(), url).toMatchObject({ code: 'service_unavailable' })
  }
})

test('every POST route answers a malformed body with a coded 400', async ({ harness }) => {
  const { accessToken } = await harness.signIn('ilse@example.com')
  const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' }
  const postRoutes = (await listRoutes(harness)).filter((route) => route.method === 'POST')
  const bodies = ['', '{', 'null', '[]', '{}', '{"__proto__":{}}', new Uint8Array([0xff, 0])]

  expect(postRoutes).not.toHaveLength(0)
  for (const { path } of postRoutes) {
    for (const body of bodies) {
      const response = await fetch(harness.url + path, { method: 'POST', headers, body })
      expect(await readError(response), `${path} ${String(body)}`).toEqual(INVALID_INPUT)
    }
  }
})

test('requests that fail before routing or parsing get a coded 4xx', async ({ harness }) => {
  async function postBody(path: string, body = '{}', contentType = 'application/json') {
    const headers = { 'content-type': contentType }
    return readError(await fetch(harness.url + path, { method: 'POST', headers, body }))
  }

  expect(await postBody('/v1/unknown')).toEqual({ status: 404, code: 'not_found' })
  expect(await postBody('/v1/%zz')).toEqual(INVALID_INPUT)
  expect(await postBody('/v1/auth/refresh', ' '.repeat(65_537))).toEqual({
    status: 413,
    code: 'payload_too_large',
  })
  expect(await postBody('/v1/auth/refresh', '{}', 'text/plain')).toEqual({
    status: 415,
    code: 'unsupported_media_type',
  })
})

test('values outside their limits get a coded 400', async ({ harness }) => {
  const user = await harness.createUser()

  const responses = [
    await user.request('POST', '/v1/sync/push', { mutations: buildCreateMutations(101) }),
    await user.request('GET', '/v1/sync/pull?wait=26'),
    await user.request('GET', '/v1/sync/pull?cursor=a&cursor=b'),
    await user.request('POST', '/v1/media/download-links', { memoryIds: [] }),
    await user.request('POST', '/v1/media/confirm', { memoryId: '\0' }),
  ]

  for (const response of responses) {
    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } })
  }
})

test('an unexpected error exposes its message and the URL in neither response nor log', async ({
  harness,
}) => {
  const user = await harness.createUser()
  const { full } = await getLinks(user, 'download', await savePhotoMemory(user))
  vi.spyOn(harness.services.media, 'readFile').mockRejectedValue(new RangeError('padlock'))

  const response = await fetch(full)
  harness.takeErrors()

  expect(await response.json()).toEqual({
    code: 'internal_error',
    message: 'Internal server error',
  })
  expect(JSON.stringify(harness.logLines)).toContain('RangeError')
  expect(JSON.stringify(harness.logLines)).not.toMatch(/padlock|signature/)
})

test('the request limit applies per user and per minute', async ({ createHarness }) => {
  const rateLimits = { ...DEFAULT_RATE_LIMITS, requestsPerUser: ONE_PER_MINUTE }
  const harness = await createHarness({ config: { rateLimits } })
  const user = await harness.createUser()
  const otherUser = await harness.createUser()
  await pullPage(user)

  const limitedResponse = await user.request('GET', '/v1/sync/pull')
  expect(limitedResponse).toMatchObject({ status: 429, body: { code: 'rate_limited' } })
  expect((await otherUser.request('GET', '/v1/sync/pull')).status).toBe(200)

  await harness.advanceTime(60_000)
  expect((await user.request('GET', '/v1/sync/pull')).status).toBe(200)
})

test('an upload over the rate limit gets a 429 with Retry-After', async ({ createHarness }) => {
  const rateLimits = { ...DEFAULT_RATE_LIMITS, uploadsPerUser: ONE_PER_MINUTE }
  const harness = await createHarness({ config: { rateLimits } })
  await harness.setTime('2040-03-01T12:00:45Z')
  const { full, thumb } = await startUpload(await harness.createUser())
  await uploadFile(full, await createJpeg())

  const response = await uploadFile(thumb, await createJpeg())

  expect(response.status).toBe(429)
  expect(response.headers.get('retry-after')).toBe('15')
})

test('CORS permits the configured origins only', async ({ createHarness }) => {
  const harness = await createHarness({ config: { allowedOrigins: ['https://app.example'] } })
  async function getAllowedOrigin(origin: string) {
    const response = await fetch(`${harness.url}/health`, { headers: { origin } })
    return response.headers.get('access-control-allow-origin')
  }

  expect(await getAllowedOrigin('https://app.example')).toBe('https://app.example')
  expect(await getAllowedOrigin('https://other.example')).toBeNull()
})

test('/openapi.json documents the args of every mutation', async ({ harness }) => {
  const pushOperation = (await fetchOpenApiPaths(harness))['/v1/sync/push']?.post
  const variantsPath =
    'requestBody.content.application/json.schema.properties.mutations.items.anyOf'

  for (const [index, [type, schema]] of Object.entries(MUTATION_ARGS_SCHEMAS).entries()) {
    const variantPath = `${variantsPath}.${index}.properties`
    expect(pushOperation).toHaveProperty(`${variantPath}.type.enum`, [type])
    for (const argName of Object.keys(schema.shape)) {
      expect(pushOperation).toHaveProperty(`${variantPath}.args.properties.${argName}`)
    }
  }
})

test('migrating an up-to-date database keeps its data', async ({ harness }) => {
  const user = await harness.createUser()
  await user.saveMemory(buildCapture())
  const expectedPage = await pullPage(user)

  await migrateDatabase(harness.services)

  expect(await pullPage(user)).toEqual(expectedPage)
})
