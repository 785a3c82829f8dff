import type { Language } from '@memory-companion/domain/account'
import type { Generated } from 'kysely'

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
    createdAt: string
  }
  /** One row for each incorrect code. */
  signInFailures: {
    id: Generated<number>
    email: string
    createdAt: string
  }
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
