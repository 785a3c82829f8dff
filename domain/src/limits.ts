/** Maximum lengths of text, in characters. */
export const MAX_LENGTH = {
  text: 2000,
  note: 2000,
  detail: 500,
  placeName: 200,
  personName: 200,
  tag: 30,
  aiSummary: 300,
  collectionName: 60,
  reminderTitle: 200,
  question: 500,
  answer: 20_000,
  searchQuery: 500,
  email: 254,
} as const

export const MAX_TAG_COUNT = 10
export const MAX_MUTATIONS_PER_PUSH = 100
export const MAX_PULL_WAIT_SECONDS = 25

/** Delays before the automatic retries of a failed upload or organize attempt. */
export const RETRY_DELAYS_MS = [30_000, 120_000, 600_000] as const

/** Time from a soft delete to its purge. The margin keeps file removal inside 24 hours. */
export const PURGE_DELAY_MS = 23 * 3_600_000
