import { MUTATION_ARGS_SCHEMAS, type MutationType } from '@memory-companion/domain/mutation'
import { questionSchema } from '@memory-companion/domain/question'
import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { readArchive } from '../../harness/readArchive'
import { test } from '../../harness/test'
import { createJpeg, getLinks, savePhotoMemory, uploadFile } from './support/mediaRequests'
import { listRoutes } from './support/openApiRequests'
import { readError } from './support/readError'
import {
  buildCapture,
  buildMutation,
  pullMemory,
  pullPage,
  pushBatch,
  saveCollection,
} from './support/syncRequests'

type Scenario = Awaited<ReturnType<typeof createScenario>>

const NEW_IMPORT = { files: [{ name: 'note.txt', size: 4 }] }
const TIMESTAMP = '2027-01-07T12:00:00Z'

/** These accept a credential, and no id of a user's data. */
const ROUTES_WITHOUT_IDS = [
  'GET /health',
  'POST /v1/auth/email/start',
  'POST /v1/auth/email/verify',
  'GET /v1/features',
  'POST /v1/auth/identity',
  'POST /v1/auth/refresh',
  'POST /v1/auth/sign-out',
  'POST /v1/billing/notifications/{store}',
  'GET /v1/account/export-link',
]

/** Each check calls its route as `otherUser`, with ids of the owner. */
const ROUTE_CHECKS: Record<string, (scenario: Scenario) => Promise<void>> = {
  'POST /v1/sync/push': async ({ otherUser, rejectedMutationId }) => {
    const mutation = { id: rejectedMutationId, type: 'account.update', args: {} }
    const [result] = await pushBatch(otherUser, [mutation])
    expect(result).not.toHaveProperty('error')
  },
  'GET /v1/sync/pull': async ({ otherUser, ownerPage }) => {
    const { body } = await otherUser.request('GET', `/v1/sync/pull?cursor=${ownerPage.cursor}`)
    expect(body).toMatchObject({ code: 'invalid_cursor' })
  },
  'POST /v1/media/upload-links': async ({ otherUser, memoryId }) => {
    await expect(getLinks(otherUser, 'upload', memoryId)).rejects.toThrow('no upload links')
  },
  'POST /v1/media/download-links': async ({ otherUser, memoryId }) => {
    await expect(getLinks(otherUser, 'download', memoryId)).rejects.toThrow('no download links')
  },
  'POST /v1/media/confirm': async ({ otherUser, memoryId }) => {
    const { body } = await otherUser.request('POST', '/v1/media/confirm', { memoryId })
    expect(body).toMatchObject({ code: 'not_found' })
  },
  'PUT /v1/media/files/{userId}/{memoryId}/{variant}': async (scenario) => {
    const link = await buildLinkWithOwnerIds(scenario, 'upload')
    expect((await uploadFile(link, await createJpeg())).status).toBe(403)
  },
  'GET /v1/media/files/{userId}/{memoryId}/{variant}': async (scenario) => {
    expect((await fetch(await buildLinkWithOwnerIds(scenario, 'download'))).status).toBe(403)
  },
  'GET /v1/account/export': async ({ harness, otherUser, owner }) => {
    const headers = {
      authorization: `Bearer ${(await harness.signIn(otherUser.email)).accessToken}`,
    }
    const response = await fetch(`${harness.url}/v1/account/export?userId=${owner.id}`, { headers })
    expect(await readArchiveText(response)).not.toContain('confidential')
  },
  'GET /v1/account/export-file': async ({ otherUser, owner }) => {
    const { body } = await otherUser.request('GET', '/v1/account/export-link')
    const response = await fetch(`${body.url}&userId=${owner.id}`)
    expect(await readArchiveText(response)).not.toContain('confidential')
  },
  // A third user, because the other checks still need `otherUser`.
  'DELETE /v1/account': async ({ harness, owner, memoryId }) => {
    const deletedUser = await harness.createUser()
    await deletedUser.saveMemory({ id: memoryId, photo: {} })
    const { status } = await deletedUser.request('DELETE', `/v1/account?userId=${owner.id}`)
    expect(status).toBe(204)
  },
  'POST /v1/billing/receipts': async ({ otherUser, ownerReceipt }) => {
    const { body } = await otherUser.request('POST', '/v1/billing/receipts', ownerReceipt)
    expect(body).toMatchObject({ code: 'purchase_already_claimed' })
  },
  'GET /v1/imports/current': async ({ otherUser }) => {
    expect((await otherUser.request('GET', '/v1/imports/current')).body).toEqual({ status: null })
  },
  'POST /v1/imports': async (scenario) => {
    await scenario.otherUser.request('POST', '/v1/imports', NEW_IMPORT)
    await expectOwnerImportUnchanged(scenario)
  },
  'PUT /v1/imports/{id}/chunks/{index}': async ({ harness, otherUser, importId }) => {
    const { accessToken } = await harness.signIn(otherUser.email)
    const response = await fetch(`${harness.url}/v1/imports/${importId}/chunks/0`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'application/octet-stream',
      },
      body: 'text',
    })
    expect(await readError(response)).toEqual({ status: 404, code: 'not_found' })
  },
  'POST /v1/imports/{id}/preview': async ({ otherUser, importId }) => {
    const { body } = await otherUser.request('POST', `/v1/imports/${importId}/preview`)
    expect(body).toMatchObject({ code: 'not_found' })
  },
  'POST /v1/imports/{id}/start': async ({ otherUser, importId }) => {
    const { body } = await otherUser.request('POST', `/v1/imports/${importId}/start`)
    expect(body).toMatchObject({ code: 'not_found' })
  },
  'DELETE /v1/imports/{id}': async (scenario) => {
    await scenario.otherUser.request('DELETE', `/v1/imports/${scenario.importId}`)
    await expectOwnerImportUnchanged(scenario)
  },
  'POST /v1/search': async ({ otherUser, collectionId }) => {
    for (const request of [{ query: 'padlock' }, { query: '', collectionId }]) {
      expect((await otherUser.request('POST', '/v1/search', request)).body).toEqual({
        memories: [],
      })
    }
  },
  'POST /v1/ask': async ({ otherUser, questionId }) => {
    const question = { id: questionId, text: 'What is the shed padlock?' }
    const { body } = await otherUser.request('POST', '/v1/ask', question)
    expect(body).toMatchObject({ answerType: 'notFound', citedMemoryIds: [] })
  },
}

/** Ids are scoped to a user, so the creates succeed with rows of `otherUser`. They come last. */
function buildMutationChecks({ reminderId, memoryId, collectionId, owner, ownerPage }: Scenario) {
  const error = 'not_found'
  const tombstone = { createdAt: TIMESTAMP, deletedAt: TIMESTAMP, snapshotVersion: 1000 }
  const checks: Record<MutationType, { args: object; error?: string }> = {
    'memory.edit': { args: { id: memoryId, changes: { text: 'Changed' } }, error },
    'memory.delete': { args: { id: memoryId }, error },
    'memory.restore': { args: { id: memoryId }, error },
    'memory.retry': { args: { id: memoryId }, error },
    'memory.dismissConflict': { args: { id: memoryId, field: 'text', value: 'Desk' }, error },
    'collection.rename': { args: { id: collectionId, name: 'Changed' }, error },
    'collection.delete': { args: { id: collectionId }, error },
    'reminder.edit': { args: { id: reminderId, title: 'Changed', editedAt: TIMESTAMP }, error },
    'reminder.complete': { args: { id: reminderId }, error },
    'reminder.reopen': { args: { id: reminderId }, error },
    'reminder.snooze': { args: { id: reminderId, until: TIMESTAMP }, error },
    'reminder.delete': { args: { id: reminderId }, error },
    'account.update': { args: { id: owner.id, language: 'fr' } },
    'question.report': { args: { ...ownerPage.questions[0], reportReason: 'wrong' } },
    'memory.create': { args: buildCapture({ id: memoryId, collectionId }) },
    'reminder.create': { args: buildCapture({ id: reminderId, title: 'Changed', memoryId }) },
    'collection.create': { args: buildCapture({ id: collectionId, name: 'Changed' }) },
    'memory.recover': {
      args: { ...tombstone, id: memoryId, removedTags: [], conflicts: [], isPurged: true },
    },
    'collection.recover': { args: { ...tombstone, id: collectionId, name: '' } },
    'reminder.recover': { args: { ...ownerPage.reminders[0], ...tombstone, title: '' } },
  }
  return checks
}

async function createScenario(harness: Harness) {
  const owner = await harness.createUser()
  const otherUser = await harness.createUser()
  const collectionId = await saveCollection(owner, 'confidential')
  const memoryId = await savePhotoMemory(owner, {
    text: 'Shed padlock is confidential',
    collectionId,
  })
  const reminder = buildCapture({ title: 'Change the confidential code', memoryId })
  const rejectedMutation = buildMutation('memory.unknown', {})
  await pushBatch(owner, [buildMutation('reminder.create', reminder), rejectedMutation])
  const ownerReceipt = {
    store: 'appStore',
    receipt: harness.store.createPurchase('plus_monthly', owner.id),
  }
  await owner.request('POST', '/v1/billing/receipts', ownerReceipt)
  await harness.runUntilIdle()
  const { body } = await owner.request('POST', '/v1/ask', { text: 'What is the shed padlock?' })
  return {
    harness,
    owner,
    otherUser,
    collectionId,
    memoryId,
    questionId: questionSchema.parse(body).id,
    reminderId: reminder.id,
    rejectedMutationId: rejectedMutation.id,
    ownerReceipt,
    importId: (await owner.request('POST', '/v1/imports', NEW_IMPORT)).body.id,
    ownerPage: await pullPage(owner),
  }
}

async function expectOwnerImportUnchanged({ owner, importId }: Scenario) {
  const { body } = await owner.request('GET', '/v1/imports/current')
  expect(body.status).toMatchObject({ id: importId, state: 'uploading' })
}

async function readArchiveText(response: Response) {
  const { files } = await readArchive(new Uint8Array(await response.arrayBuffer()))
  return [...files].join()
}

async function buildLinkWithOwnerIds(
  { owner, otherUser, memoryId }: Scenario,
  purpose: 'upload' | 'download',
) {
  const links = await getLinks(otherUser, purpose, await savePhotoMemory(otherUser))
  return links.full.replace(otherUser.id, owner.id).replace(links.memoryId, memoryId)
}

test("no route or mutation reads or changes another user's data", async ({ harness }) => {
  const scenario = await createScenario(harness)
  const { owner, otherUser, ownerPage } = scenario
  const mutationChecks = buildMutationChecks(scenario)
  const routeNames = (await listRoutes(harness)).map(({ method, path }) => `${method} ${path}`)
  expect([...Object.keys(ROUTE_CHECKS), ...ROUTES_WITHOUT_IDS].sort()).toEqual(routeNames.sort())
  expect(Object.keys(mutationChecks).sort()).toEqual(Object.keys(MUTATION_ARGS_SCHEMAS).sort())

  for (const checkRoute of Object.values(ROUTE_CHECKS)) await checkRoute(scenario)
  for (const [type, { args, error }] of Object.entries(mutationChecks)) {
    const [result] = await pushBatch(otherUser, [buildMutation(type, args)])
    expect(result?.error, type).toBe(error)
  }
  await harness.runUntilIdle()

  expect(await pullPage(owner)).toEqual(ownerPage)
  expect(JSON.stringify(await pullPage(otherUser))).not.toContain('confidential')
})

test("changing and purging rows with the same ids leaves another user's rows intact", async ({
  harness,
}) => {
  const { owner, otherUser, ownerPage, memoryId, collectionId } = await createScenario(harness)

  await pushBatch(otherUser, [
    buildMutation('collection.create', buildCapture({ id: collectionId, name: 'Garage' })),
    buildMutation('memory.create', buildCapture({ id: memoryId, collectionId })),
    buildMutation('collection.delete', { id: collectionId }),
    buildMutation('memory.delete', { id: memoryId }),
  ])
  await harness.advanceTime(24 * 3_600_000)
  await harness.runUntilIdle()

  const { memories, collections, questions } = ownerPage
  expect((await pullMemory(otherUser, memoryId)).isPurged).toBe(true)
  expect(await pullPage(owner)).toMatchObject({ memories, collections, questions })
  expect((await fetch((await getLinks(owner, 'download', memoryId)).full)).status).toBe(200)
})

test("a capture for another user's collection is saved without it", async ({ harness }) => {
  const collectionId = await saveCollection(await harness.createUser())
  const otherUser = await harness.createUser()

  const id = await otherUser.saveMemory(buildCapture({ collectionId }))

  expect((await pullMemory(otherUser, id)).collectionId).toBeNull()
})

test('every signed-in route rejects a request without a token', async ({ harness }) => {
  const signedInRoutes = (await listRoutes(harness)).filter((route) => route.requiresToken)

  expect(signedInRoutes).not.toHaveLength(0)
  for (const { method, path } of signedInRoutes) {
    const error = await readError(await fetch(harness.url + path, { method }))
    expect(error, path).toEqual({ status: 401, code: 'unauthorized' })
  }
})
