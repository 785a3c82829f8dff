import { aiSettingsSchema, createEmbeddingProvider } from '@memory-companion/production/services/ai'
import { assert, expect, onTestFinished, test } from 'vitest'
import { startHttpServer } from '../loopback/startHttpServer'
import type { ModelResponse } from '../loopback/startModelServer'

const TEXTS = ['Tent in the loft', 'Padlock is 4417']
const VARIABLES = { AI_PROVIDER: 'openai-compatible', AI_MODEL: 'chat-model' }
const FIRST_ITEM = { index: 0, embedding: [0.5, -1] }
const SECOND_ITEM = { index: 1, embedding: [0, 2] }
const VALID_REPLY = { body: { data: [FIRST_ITEM, SECOND_ITEM] } }

/** With a null `reply`, the server never responds. */
async function createScenario(reply: ModelResponse | null, variables = {}) {
  const requests: { url?: string; authorization?: string; body: unknown }[] = []
  const server = await startHttpServer(({ url, headers }, bytes, response) => {
    requests.push({ url, authorization: headers.authorization, body: JSON.parse(bytes.toString()) })
    if (!reply) return
    response.writeHead(reply.status ?? 200, { 'content-type': 'application/json' })
    response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body))
  })
  onTestFinished(server.close)
  const provider = await createEmbeddingProvider(
    aiSettingsSchema.parse({
      ...VARIABLES,
      AI_BASE_URL: `${server.url}/v1`,
      AI_EMBEDDING_MODEL: 'embedding-model',
      ...variables,
    }),
  )
  assert(provider)
  const controller = new AbortController()
  return {
    server,
    requests,
    controller,
    embedTexts: () => provider.embedTexts(TEXTS, controller.signal),
  }
}

test('there is no provider without AI_EMBEDDING_MODEL', async () => {
  const settings = aiSettingsSchema.parse({ ...VARIABLES, AI_BASE_URL: 'https://models.test/v1' })

  expect(await createEmbeddingProvider(settings)).toBeNull()
})

test("the request uses the AI provider's endpoint and key", async () => {
  const { requests, embedTexts } = await createScenario(VALID_REPLY, { AI_API_KEY: 'test-key' })

  await embedTexts()

  expect(requests).toEqual([
    {
      url: '/v1/embeddings',
      authorization: 'Bearer test-key',
      body: { model: 'embedding-model', input: TEXTS, encoding_format: 'float' },
    },
  ])
})

test.for([
  ['out of order', [SECOND_ITEM, FIRST_ITEM]],
  ['without the zero index', [{ embedding: FIRST_ITEM.embedding }, SECOND_ITEM]],
] as const)('a reply %s yields the vectors in input order', async ([, data]) => {
  const { embedTexts } = await createScenario({ body: { data } })

  expect(await embedTexts()).toEqual([FIRST_ITEM.embedding, SECOND_ITEM.embedding])
})

test.for([
  ['malformed JSON', '{"data":'],
  ['no data', {}],
  ['a missing vector', { data: [FIRST_ITEM] }],
  ['a duplicate index', { data: [FIRST_ITEM, FIRST_ITEM] }],
  ['mixed dimensions', { data: [FIRST_ITEM, { index: 1, embedding: [1] }] }],
  ['a zero vector', { data: [FIRST_ITEM, { index: 1, embedding: [0, 0] }] }],
  ['a null component', { data: [FIRST_ITEM, { index: 1, embedding: [1, null] }] }],
  ['a base64 vector', { data: [FIRST_ITEM, { index: 1, embedding: 'AACAPw==' }] }],
] as const)('a reply with %s is rejected', async ([, body]) => {
  const { embedTexts } = await createScenario({ body })

  await expect(embedTexts()).rejects.toMatchObject({ code: 'invalid_response' })
})

test.for([400, 401, 404, 429, 500])('status %d is reduced to a code', async (status) => {
  const { embedTexts } = await createScenario({ status, body: { error: { message: TEXTS[0] } } })

  await expect(embedTexts()).rejects.toMatchObject({
    code: `http_${status}`,
    message: `The model request failed: code=http_${status}`,
  })
})

test('a stopped server is reported as connection_failed', async () => {
  const { server, embedTexts } = await createScenario(VALID_REPLY)
  await server.close()

  await expect(embedTexts()).rejects.toMatchObject({ code: 'connection_failed' })
})

test('the signal aborts a request in flight', async () => {
  const { requests, controller, embedTexts } = await createScenario(null)
  const result = embedTexts()
  await expect.poll(() => requests).toHaveLength(1)

  controller.abort()

  await expect(result).rejects.toMatchObject({ code: 'aborted' })
})
