import { systemClock, type Clock } from '@memory-companion/domain/clock'

export interface AdjustableClock extends Clock {
  /** Moves the time by `durationMs`, and fires the timers that become due. */
  advance(durationMs: number): void
}

interface Timer {
  dueAtMs: number
  callback: () => void
  cancelBaseTimer?: () => void
}

/** A clock that runs with `baseClock`, ahead of it by the sum of all `advance` calls. */
export function createOffsetClock(baseClock: Clock = systemClock): AdjustableClock {
  const timers = new Set<Timer>()
  let offsetMs = 0

  function getTimeMs(): number {
    return baseClock.now().getTime() + offsetMs
  }

  function scheduleTimer(timer: Timer): void {
    const remainingMs = Math.max(0, timer.dueAtMs - getTimeMs())
    timer.cancelBaseTimer?.()
    timer.cancelBaseTimer = baseClock.setTimer(() => {
      timers.delete(timer)
      timer.callback()
    }, remainingMs)
  }

  return {
    now: () => new Date(getTimeMs()),
    setTimer(callback, delayMs) {
      const timer: Timer = { dueAtMs: getTimeMs() + delayMs, callback }
      timers.add(timer)
      scheduleTimer(timer)
      return () => {
        timers.delete(timer)
        timer.cancelBaseTimer?.()
      }
    },
    advance(durationMs) {
      offsetMs += durationMs
      timers.forEach(scheduleTimer)
    },
  }
}
