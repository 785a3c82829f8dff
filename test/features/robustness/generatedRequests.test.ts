import { MUTATION_ARGS_SCHEMAS } from '@memory-companion/domain/mutation'
import fc from 'fast-check'
import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { populateAccount } from '../account/populateAccount'
import { fetchOpenApiPaths } from '../server/support/openApiRequests'
import {
  createSchemaArbitrary,
  type GeneratorOptions,
  type JsonSchema,
} from './createSchemaArbitrary'

const SEED = 1
const REQUESTS_PER_ROUTE = 30
const MUTATIONS_PER_TYPE = 40

interface Operation {
  parameters?: { name: string; in: string; schema: JsonSchema }[]
  requestBody?: { content: Record<string, { schema: JsonSchema }> }
}

async function createScenario(harness: Harness) {
  const user = await harness.createUser({ plan: 'paid' })
  const { memoryId, collectionId } = await populateAccount(harness, user)
  const { reminders, questions, cursor } = await user.pullAll()
  const { body: currentImport } = await user.request('POST', '/v1/imports', {
    files: [{ name: 'note.txt', size: 30 }],
  })
  const rowIds: Record<string, string | undefined> = {
    memory: memoryId,
    collection: collectionId,
    reminder: reminders[0]?.id,
    question: questions[0]?.id,
    import: currentImport.id,
  }
  const knownValues = {
    uuid: Object.values(rowIds),
    cursor: [cursor],
    timeZone: ['UTC', 'Europe/Lisbon', 'Pacific/Kiritimati', '+05:30'],
    takenAt: ['1000-01-01T00:00:00', '2019-06-01T10:00:00'],
  }
  const paths = (await fetchOpenApiPaths(harness)) as Record<string, Record<string, Operation>>
  return { user, rowIds, knownValues, paths }
}

/** Half of the samples follow the schema, and the other half may violate it. */
function generateSamples<Value>(
  createArbitrary: (options: GeneratorOptions) => fc.Arbitrary<Value>,
  knownValues: GeneratorOptions['knownValues'],
  count: number,
) {
  return [false, true].flatMap((hasViolations) =>
    fc.sample(createArbitrary({ knownValues, hasViolations }), { seed: SEED, numRuns: count / 2 }),
  )
}

function createRequestArbitrary(
  pathTemplate: string,
  { parameters = [], requestBody }: Operation,
  options: GeneratorOptions,
) {
  const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? []
  const values = parameters.map(({ name, schema }) => createSchemaArbitrary(schema, options, name))
  const body = content ? createSchemaArbitrary(content.schema, options) : fc.constant(undefined)

  return fc.tuple(body, ...values).map(([bodyValue, ...parameterValues]) => {
    const query = new URLSearchParams()
    let path = pathTemplate
    for (const [index, { name, in: location }] of parameters.entries()) {
      const value = parameterValues[index]
      // The round trip replaces an unpaired surrogate, which a URL cannot contain.
      const text = Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString()
      if (location === 'query') query.set(name, text)
      else path = path.replace(`{${name}}`, encodeURIComponent(text))
    }
    return { path: `${path}?${query}`, contentType, body: JSON.stringify(bodyValue) }
  })
}

test('no request generated from the OpenAPI document gets a 500', async ({ harness }) => {
  const { user, knownValues, paths } = await createScenario(harness)
  // A long poll with a current cursor would wait for the manual clock.
  await user.saveMemory({ text: 'Makes the known cursor outdated' })
  const { accessToken } = await harness.signIn(user.email)
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      operation,
    })),
  )
  // The account's deletion revokes the token, so it is last.
  routes.sort(
    (first, second) => Number(first.path === '/v1/account') - Number(second.path === '/v1/account'),
  )

  for (const { method, path, operation } of routes) {
    const requests = generateSamples(
      (options) => createRequestArbitrary(path, operation, options),
      knownValues,
      REQUESTS_PER_ROUTE,
    )
    for (const request of new Map(
      requests.map((request) => [request.path + request.body, request]),
    ).values()) {
      const headers = new Headers({ authorization: `Bearer ${accessToken}` })
      if (request.contentType) headers.set('content-type', request.contentType)
      const response = await fetch(harness.url + request.path, {
        method,
        headers,
        body: request.body,
      })
      await response.arrayBuffer()
      expect(response.status, `${method} ${request.path} ${request.body}`).toBeLessThan(500)
    }
  }
})

test('generated mutations of every type are applied or rejected, and can be pulled', async ({
  harness,
}) => {
  const { user, rowIds, knownValues, paths } = await createScenario(harness)
  const pushSchema = paths['/v1/sync/push']?.post?.requestBody?.content['application/json']?.schema
  const mutations = (pushSchema?.properties?.mutations?.items?.anyOf ?? []).flatMap(
    ({ properties }) => {
      const type = String(properties?.type?.enum?.[0])
      const [entityName = '', action] = type.split('.')
      // Each type gets the existing row, except those that need a new row or would delete it.
      const needsOtherRows = action === 'create' || action === 'delete' || action === 'recover'
      const id = needsOtherRows
        ? fc.sample(fc.uuid(), { seed: SEED, numRuns: 20 })
        : [rowIds[entityName]]
      const samples = generateSamples(
        (options) => createSchemaArbitrary(properties!.args!, options),
        { ...knownValues, id },
        MUTATIONS_PER_TYPE,
      )
      return samples.map((args) => ({ type, args }))
    },
  )

  const results = await user.pushMutations(mutations)
  await harness.runUntilIdle()

  const acceptedTypes = mutations
    .filter((_, index) => !results[index]?.error)
    .map(({ type }) => type)
  expect(new Set(acceptedTypes)).toEqual(new Set(Object.keys(MUTATION_ARGS_SCHEMAS)))
  expect((await user.createDevice()).sync.getStatus().hasPulled).toBe(true)
})
