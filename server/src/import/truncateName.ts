import { removeUnstorableCharacters } from '@memory-companion/domain/fieldSchemas'

const MAX_NAME_LENGTH = 200

/** Shortens a title or a file name to the length of a reminder title. */
export function truncateName(name: string): string {
  const truncated = name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH - 1)}…` : name
  // Truncation can split a surrogate pair, so it comes first.
  return removeUnstorableCharacters(truncated).trim()
}
