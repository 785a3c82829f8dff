import type { MemoryFields } from '@memory-companion/domain/createMemory'

// About 11 metres.
const FRACTION_DIGITS = 4

/** Returns "51.5007, -0.1246", or null unless both coordinates are set. */
export function formatPosition({ lat, lng }: Pick<MemoryFields, 'lat' | 'lng'>): string | null {
  if (typeof lat !== 'number' || typeof lng !== 'number') return null
  return `${lat.toFixed(FRACTION_DIGITS)}, ${lng.toFixed(FRACTION_DIGITS)}`
}
