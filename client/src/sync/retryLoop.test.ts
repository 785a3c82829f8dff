import { systemClock } from '@memory-companion/domain/clock'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createRetryLoop } from './retryLoop'

beforeEach(() => {
  vi.useFakeTimers()
  vi.spyOn(Math, 'random').mockReturnValue(0)
})

afterEach(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
})

async function startFailingLoop() {
  const task = vi.fn<() => Promise<void>>().mockRejectedValue(new Error('Server is down'))
  const loop = createRetryLoop(systemClock, task, () => undefined)
  loop.start()
  await vi.advanceTimersByTimeAsync(0)
  return { loop, task }
}

async function measureNextDelayMs() {
  const startMs = Date.now()
  await vi.advanceTimersToNextTimerAsync()
  return Date.now() - startMs
}

test('the backoff doubles up to one minute', async () => {
  await startFailingLoop()

  for (const expectedMs of [1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]) {
    expect(await measureNextDelayMs()).toBe(expectedMs)
  }
})

test('a run requested during the backoff waits for it', async () => {
  const { loop, task } = await startFailingLoop()

  loop.requestRun()
  await vi.advanceTimersByTimeAsync(999)

  expect(task).toHaveBeenCalledOnce()
})

test('a success resets the backoff', async () => {
  const { loop, task } = await startFailingLoop()
  task.mockResolvedValueOnce()
  await vi.advanceTimersToNextTimerAsync()

  loop.requestRun()
  await vi.advanceTimersByTimeAsync(0)

  expect(await measureNextDelayMs()).toBe(1000)
})

test('a stopped loop leaves no timer', async () => {
  const { loop } = await startFailingLoop()

  loop.stop()

  expect(vi.getTimerCount()).toBe(0)
})
