import type { DateParser } from './loadDateParser'

/** Downloads the parser at its first use. Returns null if that fails, as it does offline. */
export function loadDateParser(): Promise<DateParser | null> {
  return import('@memory-companion/client/reminders/findFutureDate').then(
    ({ findFutureDate }) => findFutureDate,
    () => null,
  )
}
