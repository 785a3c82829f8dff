import type { AdjustableClock } from '@memory-companion/dev/clock/offsetClock'

interface Timer {
  dueAtMs: number
  callback: () => void
}

/** A clock that moves only in `advance`. Each timer fires with the clock at its due time. */
export function createManualClock(startTime: Date): AdjustableClock {
  const timers = new Set<Timer>()
  let nowMs = startTime.getTime()

  function findNextTimer(endMs: number): Timer | undefined {
    const dueTimers = [...timers].filter((timer) => timer.dueAtMs <= endMs)
    return dueTimers.sort((first, second) => first.dueAtMs - second.dueAtMs)[0]
  }

  return {
    now: () => new Date(nowMs),
    setTimer(callback, delayMs) {
      const timer = { dueAtMs: nowMs + Math.max(0, delayMs), callback }
      timers.add(timer)
      return () => void timers.delete(timer)
    },
    advance(durationMs) {
      const endMs = nowMs + durationMs
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer)
        nowMs = timer.dueAtMs
        timer.callback()
      }
      nowMs = endMs
    },
  }
}
