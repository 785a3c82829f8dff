import { removeUnstorableCharacters } from '@memory-companion/domain/fieldSchemas'
import { MAX_LENGTH } from '@memory-companion/domain/limits'

/** Returns a memory's text as one line that fits a reminder's title. */
export function getDefaultTitle(memoryText: string): string {
  const line = memoryText.replace(/\s+/g, ' ').trim()
  const isTooLong = line.length > MAX_LENGTH.reminderTitle
  const title = isTooLong ? `${line.slice(0, MAX_LENGTH.reminderTitle - 1)}…` : line
  // Truncation can split a surrogate pair.
  return removeUnstorableCharacters(title)
}
