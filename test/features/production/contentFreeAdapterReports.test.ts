import { createOpenAiCompatibleEmbeddings } from '@memory-companion/adapters/ai/openAiCompatibleEmbeddings'
import { createAppleIdentityProvider } from '@memory-companion/adapters/identity/appleIdentityProvider'
import { createGoogleIdentityProvider } from '@memory-companion/adapters/identity/googleIdentityProvider'
import { createExpoPushSender } from '@memory-companion/adapters/push/expoPushSender'
import { startWorker } from '@memory-companion/server/jobs/startWorker'
import { describe, expect, onTestFinished } from 'vitest'
import { createStoreScenario } from '../../adapters/createStoreScenario'
import { startAppStoreServer } from '../../loopback/startAppStoreServer'
import { startGooglePlayServer } from '../../loopback/startGooglePlayServer'
import { startHttpServer } from '../../loopback/startHttpServer'
import { GOOGLE_CLIENT } from '../../loopback/startIdentityServer'
import type { StoreResponse, StoreServer } from '../../loopback/storeServer'
import { createAppleCredential, createGoogleCredential, test } from '../account/identityTest'
import { createScriptedVectors } from '../embeddings/createScenario'
import { HOUR_MS, MINUTE_MS } from '../reminders/reminderScenario'
import { createMarkedUser, EMAIL, expectReportsWithoutContent, MARKER } from './markerScenario'

const MARKED_CLAIMS = { sub: MARKER, email: EMAIL }

/** Has the marker in the free-text field of each service's error format. */
const ERROR_RESPONSE = {
  status: 500,
  body: {
    error: { code: 500, message: MARKER },
    errors: [{ code: 'INTERNAL_SERVER_ERROR', message: MARKER }],
    errorMessage: MARKER,
    error_description: MARKER,
  },
}

/** Returns the URL of a loopback server that sends the same response to every request. */
async function serveResponse({ status, body }: StoreResponse) {
  const server = await startHttpServer((_request, _body, response) =>
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(typeof body === 'string' ? body : JSON.stringify(body)),
  )
  onTestFinished(server.close)
  return server.url
}

describe.for<[string, StoreResponse]>([
  ['an error response', ERROR_RESPONSE],
  ['a malformed response', { status: 200, body: `${MARKER}\n    at ${MARKER}` }],
])('%s is reported without content', ([, response]) => {
  test('from the embeddings endpoint', async ({ harness }) => {
    const model = 'test-model'
    harness.services.embeddings = {
      model,
      embedTexts: async (texts) => createScriptedVectors(texts),
    }
    const user = await createMarkedUser(harness)
    await harness.runUntilIdle()
    const baseUrl = await serveResponse(response)
    harness.services.embeddings = createOpenAiCompatibleEmbeddings({ baseUrl, model })

    await user.askQuestion()
    await user.saveMemory({ text: MARKER })
    await harness.runUntilIdle()

    await expectReportsWithoutContent(harness, [
      'Embedding of a query failed; using keywords only',
      'Embedding of memories failed',
    ])
  })

  test("from Expo's send endpoint", async ({ harness }) => {
    harness.services.push = createExpoPushSender({ origin: await serveResponse(response) })
    const user = await createMarkedUser(harness)
    await user.registerDevice()

    await harness.advanceTime(MINUTE_MS)
    await harness.runUntilIdle()

    await expectReportsWithoutContent(harness, ['Push request failed'])
  })

  test("from Expo's receipt endpoint", async ({ harness }) => {
    const user = await createMarkedUser(harness)
    await user.registerDevice()
    await harness.advanceTime(MINUTE_MS)
    await harness.runUntilIdle()
    harness.services.push = createExpoPushSender({ origin: await serveResponse(response) })
    await harness.advanceTime(15 * MINUTE_MS)

    const worker = await startWorker(harness.services)
    await harness.advanceTime(MINUTE_MS)
    await worker.stop()

    await expectReportsWithoutContent(harness, ['Periodic task failed'])
  })

  test("from Google's key endpoint", async ({ harness, issuer }) => {
    const user = await harness.createUser({ email: EMAIL })
    const keysUrl = await serveResponse(response)
    harness.services.googleIdentity = createGoogleIdentityProvider({ ...GOOGLE_CLIENT, keysUrl })

    const credential = await createGoogleCredential(issuer, MARKED_CLAIMS)
    await user.request('POST', '/v1/auth/identity', credential)

    await expectReportsWithoutContent(harness, ['Request failed'])
  })

  test("from Apple's token endpoint", async ({ harness, issuer }) => {
    const user = await harness.createUser({ email: EMAIL })
    const baseUrl = await serveResponse(response)
    harness.services.appleIdentity = {
      ...createAppleIdentityProvider({ ...issuer.appleOptions, baseUrl }),
      verifyIdentityToken: issuer.apple.verifyIdentityToken,
    }

    const credential = await createAppleCredential(issuer, MARKED_CLAIMS)
    await user.request('POST', '/v1/auth/identity', credential)

    await expectReportsWithoutContent(harness, ['Request failed'])
  })

  test.for<[string, () => Promise<StoreServer>]>([
    ['the App Store', startAppStoreServer],
    ['Google Play', startGooglePlayServer],
  ])('from %s', async ([, startServer]) => {
    const { server, harness, purchase, submitReceipt, sendNotification } =
      await createStoreScenario(startServer)
    await submitReceipt(purchase.receipt)
    server.setFault({ path: '/subscriptions', response })

    await submitReceipt(purchase.receipt)
    await sendNotification(await purchase.buildNotification())
    await harness.advanceTime(24 * HOUR_MS)
    await harness.runUntilIdle()

    await expectReportsWithoutContent(harness, ['Request failed', 'Subscription refresh failed'])
    expect(harness.logLines.join()).not.toContain(purchase.receipt)
  })
})

test('a failed Expo ticket is logged without its message or token', async ({ harness }) => {
  const details = { error: 'MessageTooBig', expoPushToken: MARKER }
  const body = { data: [{ status: 'error', message: MARKER, details }] }
  harness.services.push = createExpoPushSender({
    origin: await serveResponse({ status: 200, body }),
  })
  const user = await createMarkedUser(harness)
  await user.registerDevice()

  await harness.advanceTime(MINUTE_MS)
  await harness.runUntilIdle()

  expect(harness.logLines.join()).toContain('MessageTooBig')
  await expectReportsWithoutContent(harness, [])
})

test("an error of Apple's revocation endpoint is reported without content", async ({
  harness,
  issuer,
}) => {
  const user = await harness.createUser({ email: EMAIL })
  const credential = await createAppleCredential(issuer, MARKED_CLAIMS)
  await user.request('POST', '/v1/auth/identity', credential)
  const baseUrl = await serveResponse(ERROR_RESPONSE)
  harness.services.appleIdentity = createAppleIdentityProvider({ ...issuer.appleOptions, baseUrl })

  await user.request('DELETE', '/v1/account')
  await harness.runUntilIdle()

  await expectReportsWithoutContent(harness, ['Revoking an Apple token failed'])
})

test("an error of Google Play's acknowledgement endpoint is reported without content", async () => {
  const { server, harness, purchase, submitReceipt } =
    await createStoreScenario(startGooglePlayServer)
  server.setFault({ path: ':acknowledge', response: ERROR_RESPONSE })

  await submitReceipt(purchase.receipt)

  await expectReportsWithoutContent(harness, ['Purchase acknowledgement failed'])
})
