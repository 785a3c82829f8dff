import { createOffsetClock } from '@memory-companion/dev/clock/offsetClock'
import { expect, test, vi } from 'vitest'
import { createManualClock } from '../../harness/manualClock'

function startTimer(delayMs: number) {
  const baseClock = createManualClock(new Date(0))
  const clock = createOffsetClock(baseClock)
  const callback = vi.fn()
  return { baseClock, clock, callback, cancelTimer: clock.setTimer(callback, delayMs) }
}

test('skipping ahead shortens a pending timer by the skipped duration', () => {
  const { baseClock, clock, callback } = startTimer(1000)

  clock.advance(600)

  baseClock.advance(399)
  expect(callback).not.toHaveBeenCalled()
  baseClock.advance(1)
  expect(callback).toHaveBeenCalledOnce()
})

test('a timer that was skipped past fires once', () => {
  const { baseClock, clock, callback } = startTimer(1000)

  clock.advance(5000)
  baseClock.advance(5000)

  expect(callback).toHaveBeenCalledOnce()
})

test('a timer can be cancelled after a skip', () => {
  const { baseClock, clock, callback, cancelTimer } = startTimer(1000)
  clock.advance(600)

  cancelTimer()
  baseClock.advance(5000)

  expect(callback).not.toHaveBeenCalled()
})
