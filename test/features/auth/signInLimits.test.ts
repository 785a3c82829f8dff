import { randomUUID } from 'node:crypto'
import { createServer } from '@memory-companion/server/createServer'
import { DEFAULT_RATE_LIMITS } from '@memory-companion/server/http/rateLimits'
import { expect, onTestFinished } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import {
  DAY_MS,
  EMAIL,
  getIncorrectCode,
  HOUR_MS,
  INVALID_CODE,
  postAuth,
  requestMail,
} from './authRequests'

const RATE_LIMITED = { status: 429, body: { code: 'rate_limited' } }
const CODES_LOCKED = { status: 429, body: { code: 'sign_in_codes_locked' } }

/** Starts another API instance on the same database. */
async function startSecondServer({ services }: Harness, mailer = services.mailer) {
  const api = await createServer({ ...services, mailer })
  onTestFinished(() => api.close())
  return { url: await api.listen({ host: '127.0.0.1', port: 0 }) }
}

async function submitIncorrectCodes(harness: Harness, attemptCount: number) {
  const { requestId, code } = await requestMail(harness)
  for (let index = 0; index < attemptCount; index++) {
    const response = await postAuth(harness, 'email/verify', {
      requestId,
      code: getIncorrectCode(code),
    })
    expect(response).toMatchObject(INVALID_CODE)
  }
}

async function submitCorrectCode(harness: Harness, email = EMAIL) {
  const { requestId, code } = await requestMail(harness, { email })
  return postAuth(harness, 'email/verify', { requestId, code })
}

test('a correct code works after nine incorrect ones', async ({ harness }) => {
  await submitIncorrectCodes(harness, 9)

  expect(await submitCorrectCode(harness)).toMatchObject({ status: 200 })
})

test('ten incorrect codes across requests lock codes for that address only', async ({
  harness,
}) => {
  await submitIncorrectCodes(harness, 5)
  await submitIncorrectCodes(harness, 5)

  expect(await submitCorrectCode(harness)).toMatchObject(CODES_LOCKED)
  expect(await submitCorrectCode(harness, 'noor@example.com')).toMatchObject({ status: 200 })
})

test('the link works while codes are locked', async ({ harness }) => {
  await submitIncorrectCodes(harness, 10)
  const { requestId, secret } = await requestMail(harness)

  expect(await postAuth(harness, 'email/verify', { requestId, secret })).toMatchObject({
    status: 200,
  })
})

test('codes stay locked for exactly 24 hours', async ({ harness }) => {
  await submitIncorrectCodes(harness, 10)

  await harness.advanceTime(DAY_MS - 1)
  await harness.runUntilIdle()
  expect(await submitCorrectCode(harness)).toMatchObject(CODES_LOCKED)

  await harness.advanceTime(1)
  expect(await submitCorrectCode(harness)).toMatchObject({ status: 200 })
})

test('two servers together check only ten concurrent codes', async ({ harness }) => {
  const secondServer = await startSecondServer(harness)
  const { requestId, code } = await requestMail(harness)
  const body = { requestId, code: getIncorrectCode(code) }

  const responses = await Promise.all(
    [harness, secondServer].flatMap((server) =>
      Array.from({ length: 8 }, () => postAuth(server, 'email/verify', body)),
    ),
  )

  expect(responses.filter(({ status }) => status === INVALID_CODE.status)).toHaveLength(10)
  expect(responses.filter(({ status }) => status === CODES_LOCKED.status)).toHaveLength(6)
})

test('two servers together send an address only ten concurrent mails', async ({ harness }) => {
  const secondServer = await startSecondServer(harness)

  await Promise.all(
    [harness, secondServer].flatMap((server) =>
      Array.from({ length: 8 }, () => postAuth(server, 'email/start', { email: EMAIL })),
    ),
  )

  expect(harness.mail.listMail()).toHaveLength(10)
})

test("an address's mail limit resets after an hour", async ({ harness }) => {
  await Promise.all(Array.from({ length: 10 }, () => requestMail(harness)))
  expect(await postAuth(harness, 'email/start', { email: EMAIL })).toMatchObject(RATE_LIMITED)

  await harness.advanceTime(HOUR_MS)

  expect(await postAuth(harness, 'email/start', { email: EMAIL })).toMatchObject({ status: 200 })
})

test("undelivered mails do not count towards an address's limit", async ({ harness }) => {
  const failingMailer = { sendMail: () => Promise.reject(new Error('SMTP is unavailable')) }
  const failingServer = await startSecondServer(harness, failingMailer)
  for (let index = 0; index < 10; index++) {
    await postAuth(failingServer, 'email/start', { email: EMAIL })
  }

  expect(await postAuth(harness, 'email/start', { email: EMAIL })).toMatchObject({ status: 200 })
})

test.for([
  ['signInMailsPerIp', 'email/start', { email: EMAIL }],
  ['signInAttemptsPerIp', 'email/verify', { requestId: randomUUID(), secret: 'incorrect' }],
] as const)(
  'the limit %s is shared between servers',
  async ([limitName, path, body], { createHarness }) => {
    const rateLimits = {
      ...DEFAULT_RATE_LIMITS,
      [limitName]: { maxRequests: 1, windowSeconds: 3600 },
    }
    const harness = await createHarness({ config: { rateLimits } })
    const secondServer = await startSecondServer(harness)

    expect(await postAuth(harness, path, body)).not.toMatchObject(RATE_LIMITED)
    expect(await postAuth(secondServer, path, body)).toMatchObject(RATE_LIMITED)
  },
)

test('the worker deletes expired challenges, failures and sessions', async ({ harness }) => {
  await harness.signIn(EMAIL)
  await submitIncorrectCodes(harness, 1)

  await harness.advanceTime(365 * DAY_MS)
  await harness.runUntilIdle()

  for (const table of ['signInChallenges', 'signInFailures', 'sessions'] as const) {
    expect(await harness.services.db.selectFrom(table).selectAll().execute()).toEqual([])
  }
})
