import type { Language } from '@memory-companion/domain/account'
import type { IdentityProviderName } from '@memory-companion/domain/identitySignIn'
import type { Generated } from 'kysely'

export interface IdentityKey {
  provider: IdentityProviderName
  subject: string
}

export interface AuthTables {
  /** One row for each mail. Mails sent again share their `requestId`. */
  signInChallenges: {
    id: string
    requestId: string
    email: string
    language: Language
    codeHash: string
    secretHash: string
    isUsed: Generated<boolean>
    /** Linked to the account if the request is verified before this mail expires. */
    pendingIdentity: IdentityKey | null
    createdAt: string
  }
  /** One row for each incorrect code. */
  signInFailures: {
    id: Generated<number>
    email: string
    createdAt: string
  }
  identities: IdentityKey & { userId: string; refreshToken: string | null }
  /** The identity tokens that have been accepted, until they expire. */
  usedIdentityTokens: { tokenHash: string; expiresAt: string }
  /** Deleting a row revokes its access and refresh tokens immediately. */
  sessions: {
    userId: string
    id: string
    /** The number of refresh token rotations. */
    generation: number
    createdAt: string
    expiresAt: string
  }
}
