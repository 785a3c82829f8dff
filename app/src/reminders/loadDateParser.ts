import { findFutureDate } from '@memory-companion/client/reminders/findFutureDate'

export type DateParser = typeof findFutureDate

/** A phone has one bundle, which includes the parser. */
export async function loadDateParser(): Promise<DateParser | null> {
  return findFutureDate
}
