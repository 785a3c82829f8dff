import type { Generated } from 'kysely'

export interface AccountTables {
  /** The Apple refresh tokens of deleted accounts, until Apple has revoked them. */
  appleRevocations: {
    refreshToken: string
    attemptCount: Generated<number>
    nextAttemptAt: string
  }
  /** Lets a device that was offline learn that its account has been deleted. */
  deletionMarkers: { userIdHash: string; expiresAt: string }
}
