import { createRateLimiter, type RateLimiter } from '@memory-companion/server/http/rateLimiter'
import { DEFAULT_RATE_LIMITS } from '@memory-companion/server/http/rateLimits'
import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'

const requestsPerUser = { maxRequests: 20, windowSeconds: 60, reservationSize: 5 }

function createLimiter({ services }: Harness) {
  const config = { ...services.config, rateLimits: { ...DEFAULT_RATE_LIMITS, requestsPerUser } }
  return createRateLimiter({ ...services, config }, 'requestsPerUser')
}

async function countAccepted(limiter: RateLimiter, requestCount: number) {
  const requests = Array.from({ length: requestCount }, () => limiter.countRequest('user'))
  return (await Promise.allSettled(requests)).filter(({ status }) => status === 'fulfilled').length
}

test('accepts exactly the limit of concurrent requests', async ({ harness }) => {
  expect(await countAccepted(createLimiter(harness), 30)).toBe(20)
})

test('a process cannot use the requests that another has reserved', async ({ harness }) => {
  await countAccepted(createLimiter(harness), 6)

  expect(await countAccepted(createLimiter(harness), 30)).toBe(10)
})

test('a reservation ends with its window', async ({ harness }) => {
  const limiter = createLimiter(harness)
  await countAccepted(limiter, 1)

  await harness.advanceTime(60_000)

  expect(await countAccepted(limiter, 30)).toBe(20)
})
