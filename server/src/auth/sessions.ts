import { randomUUID } from 'node:crypto'
import { AppError } from '@memory-companion/domain/appError'
import type { Session } from '@memory-companion/domain/auth'
import { addMilliseconds } from 'date-fns/addMilliseconds'
import { hasDeletionMarker } from '../account/deletionMarkers'
import type { Database } from '../db/connectDatabase'
import type { Services } from '../services'
import { signToken, verifyToken, type TokenClaims } from './tokens'

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000
/** Counted from the latest refresh. */
const SESSION_LIFETIME_MS = 365 * 24 * 3_600_000

type SessionServices = Pick<Services, 'db' | 'clock' | 'config'>

/** Starts a session for a user whose identity the caller has verified. */
export async function createSession(
  services: SessionServices,
  { userId, email }: Pick<Session, 'userId' | 'email'>,
): Promise<Session> {
  const sessionId = randomUUID()
  const generation = 0
  const now = services.clock.now()
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS).toISOString()
  await services.db
    .insertInto('sessions')
    .values({ userId, id: sessionId, generation, createdAt: now.toISOString(), expiresAt })
    .execute()
  return issueTokens(services, { userId, sessionId, generation }, email)
}

/**
 * Exchanges a refresh token for the next generation's tokens. A token stays valid until its
 * successor is used, so a client can retry after a lost response. Any later use indicates theft
 * and revokes the session.
 */
export async function refreshSession(
  services: SessionServices,
  refreshToken: string,
): Promise<Session> {
  const { db, clock } = services
  const claims = await verifyToken(services, 'refresh', refreshToken)
  if (!claims) throw new AppError('unauthorized', 'refreshToken is invalid or expired')

  const nextGeneration = claims.generation + 1
  const expiresAt = addMilliseconds(clock.now(), SESSION_LIFETIME_MS).toISOString()
  const user = await db
    .updateTable('sessions')
    .from('users')
    .set({ generation: nextGeneration, expiresAt })
    .whereRef('users.id', '=', 'sessions.userId')
    .where('sessions.userId', '=', claims.userId)
    .where('sessions.id', '=', claims.sessionId)
    .where('sessions.generation', 'in', [claims.generation, nextGeneration])
    .returning('users.email')
    .executeTakeFirst()
  if (!user) {
    await deleteSession(db, claims)
    if (await hasDeletionMarker(db, claims.userId)) {
      throw new AppError('account_deleted', 'The account of refreshToken is deleted')
    }
    throw new AppError('unauthorized', 'refreshToken is superseded or its session is revoked')
  }
  return issueTokens(services, { ...claims, generation: nextGeneration }, user.email)
}

/** Idempotent. An invalid `refreshToken` is ignored. */
export async function revokeSession(
  services: SessionServices,
  refreshToken: string,
): Promise<void> {
  const claims = await verifyToken(services, 'refresh', refreshToken)
  if (claims) await deleteSession(services.db, claims)
}

async function issueTokens(
  services: SessionServices,
  claims: TokenClaims,
  email: string,
): Promise<Session> {
  const now = services.clock.now()
  const accessExpiresAt = addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS)
  const refreshExpiresAt = addMilliseconds(now, SESSION_LIFETIME_MS)
  const epoch = await readSyncEpoch(services.db)
  return {
    accessToken: await signToken(services, 'access', claims, accessExpiresAt),
    refreshToken: await signToken(services, 'refresh', claims, refreshExpiresAt),
    userId: claims.userId,
    email,
    epoch,
  }
}

async function deleteSession(db: Database, { userId, sessionId }: TokenClaims): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).where('id', '=', sessionId).execute()
}

async function readSyncEpoch(db: Database): Promise<string> {
  const { epoch } = await db.selectFrom('syncEpoch').select('epoch').executeTakeFirstOrThrow()
  return epoch
}
