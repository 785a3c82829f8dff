import { aiSettingsSchema, createAiProvider } from '@memory-companion/production/services/ai'
import { expect, onTestFinished } from 'vitest'
import { test } from '../harness/test'
import { startModelServer } from '../loopback/startModelServer'

const RESPONSE_DATE = 'Thu, 07 Jan 2027 08:00:00 GMT'

test.for([
  ['90', 90_000],
  ['Thu, 07 Jan 2027 08:05:00 GMT', 300_000],
  ['1', 30_000],
  ['86400', 900_000],
  ['soon', 30_000],
] as const)(
  'with Retry-After %j the first organize retry starts after %i ms',
  async ([retryAfter, expectedDelayMs], { createHarness }) => {
    const model = await startModelServer()
    onTestFinished(model.close)
    const headers = { date: RESPONSE_DATE, 'retry-after': retryAfter }
    model.setResponder(() => ({ status: 429, headers, body: {} }))
    const ai = await createAiProvider(aiSettingsSchema.parse(model.environment))
    const harness = await createHarness({ ai })
    const user = await harness.createUser()
    await user.saveMemory({ text: 'Garage remote in blue drawer' })
    await harness.runUntilIdle()

    await harness.advanceTime(expectedDelayMs - 1)
    await harness.runUntilIdle()
    expect(model.requests).toHaveLength(1)

    await harness.advanceTime(1)
    await harness.runUntilIdle()
    expect(model.requests).toHaveLength(2)
  },
)
