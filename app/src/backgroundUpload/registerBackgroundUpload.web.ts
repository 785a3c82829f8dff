import type { Platform } from '@memory-companion/client/platform'

/** A browser uploads while its tab is open, hidden or not, and resumes on the next page load. */
export function registerBackgroundUpload(_platform: Platform): void {}
