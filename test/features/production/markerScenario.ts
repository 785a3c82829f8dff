import { randomUUID } from 'node:crypto'
import { createSentryLogStream } from '@memory-companion/adapters/monitoring/sentryLogStream'
import { TEXT_FIELDS } from '@memory-companion/domain/memory'
import { expect, onTestFinished } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { startSentryServer } from '../../loopback/startSentryServer'

export const MARKER = 'zqxmarker'
export const EMAIL = `${MARKER}@example.com`
const TEXT_VALUES = Object.fromEntries(TEXT_FIELDS.map((field) => [field, MARKER]))

export function buildMarkedMutations({ clock }: Harness) {
  const row = { id: randomUUID(), createdAt: clock.now() }
  const dueAt = new Date(clock.now().getTime() + 60_000)
  return [
    { type: 'memory.create', args: { ...row, ...TEXT_VALUES, tags: [MARKER] } },
    { type: 'collection.create', args: { ...row, name: MARKER } },
    { type: 'reminder.create', args: { ...row, title: MARKER, dueAt } },
  ]
}

/** Returns a user who has the marker in every field, and jobs that have not run yet. */
export async function createMarkedUser(harness: Harness) {
  harness.services.photoTextReader = { readLines: async () => [MARKER] }
  const user = await harness.createUser({ email: EMAIL })
  const results = await user.pushMutations(buildMarkedMutations(harness))
  expect(results.filter(({ error }) => error)).toEqual([])
  const photoId = await user.saveMemory({ ...TEXT_VALUES, photo: {} })
  const device = { token: MARKER, platform: 'ios', localAlerts: [] }
  return {
    ...user,
    photoId,
    askQuestion: () => user.request('POST', '/v1/ask', { text: MARKER }),
    registerDevice: () => user.request('POST', '/v1/sync/push', { mutations: [], device }),
  }
}

/** Sends the server's log to a loopback Sentry, as production does. */
export async function reportLog(harness: Harness) {
  harness.takeErrors()
  const sentry = await startSentryServer()
  onTestFinished(sentry.close)
  const stream = createSentryLogStream(sentry.dsn)
  onTestFinished(stream.close)
  for (const line of harness.logLines) {
    stream.write(line)
    await stream.flushReports()
  }
  return sentry
}

export async function expectReportsWithoutContent(harness: Harness, expectedMessages: string[]) {
  const sentry = await reportLog(harness)
  expect(sentry.listEvents().map(({ message }) => message)).toEqual(
    expect.arrayContaining(expectedMessages),
  )
  const contentPattern = new RegExp(`${MARKER}|signature=|Bearer`, 'i')
  expect(
    [...harness.logLines, ...sentry.envelopes].filter((text) => contentPattern.test(text)),
  ).toEqual([])
}
