import { sendApiRequest } from '@memory-companion/dev/api/sendApiRequest'
import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { buildCreateMutations } from '../server/support/syncRequests'
import { EMAIL, postAuth, pullWithToken, UNAUTHORIZED } from './authRequests'

/** Saves a memory and signs out. The server has then accepted the token, and never rejected it. */
async function createRevokedSession(harness: Harness) {
  const { accessToken, refreshToken } = await harness.signIn(EMAIL)
  const sendPost = (path: string, body: object) =>
    sendApiRequest(harness.url, { method: 'POST', path, body, accessToken })
  const mutations = buildCreateMutations(1, { text: 'Tent pegs' })
  expect(await sendPost('/v1/sync/push', { mutations })).toMatchObject({ status: 200 })
  await postAuth(harness, 'sign-out', { refreshToken })
  return { sendPost }
}

test.for([
  ['a push', '/v1/sync/push', { mutations: buildCreateMutations(1) }],
  ['an empty push', '/v1/sync/push', { mutations: [] }],
  ['a search with a match', '/v1/search', { query: 'tent' }],
  ['a search without a match', '/v1/search', { query: 'umbrella' }],
  ['a listing', '/v1/search', { query: '' }],
] as const)('%s is rejected right after sign-out', async ([, path, body], { harness }) => {
  const { sendPost } = await createRevokedSession(harness)

  expect(await sendPost(path, body)).toMatchObject(UNAUTHORIZED)
})

test('a push of a revoked session stores nothing', async ({ harness }) => {
  const { sendPost } = await createRevokedSession(harness)

  await sendPost('/v1/sync/push', { mutations: buildCreateMutations(1) })

  const { accessToken } = await harness.signIn(EMAIL)
  expect(await pullWithToken(harness, accessToken)).toMatchObject({ body: { memoryCount: 1 } })
})

test('after one failure, a revoked session is rejected before its body is validated', async ({
  harness,
}) => {
  const { sendPost } = await createRevokedSession(harness)

  await sendPost('/v1/sync/push', { mutations: 'invalid' })

  expect(await sendPost('/v1/sync/push', { mutations: 'invalid' })).toMatchObject(UNAUTHORIZED)
})
