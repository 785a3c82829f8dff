import { AppError } from '@memory-companion/domain/appError'
import type { Services } from '../services'
import { assertSessionIsActive, type SessionKey } from './activeSession'
import { verifyToken } from './tokens'

type TokenServices = Pick<Services, 'clock' | 'config'>

/** Throws `unauthorized` unless the header holds a valid access token. Its session may be revoked. */
export async function verifyAuthorizationHeader(
  services: TokenServices,
  authorizationHeader: string | undefined,
): Promise<SessionKey> {
  const accessToken = authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1]
  if (!accessToken) throw new AppError('unauthorized', 'Authorization header has no Bearer token')
  return getSessionKey(services, 'access', accessToken)
}

/** Throws `unauthorized` unless `token` is a valid export token of an unrevoked session. */
export async function authenticateExportToken(
  services: TokenServices & Pick<Services, 'db'>,
  token: string,
): Promise<SessionKey> {
  const session = await getSessionKey(services, 'export', token)
  await assertSessionIsActive(services.db, session)
  return session
}

async function getSessionKey(
  services: TokenServices,
  type: 'access' | 'export',
  token: string,
): Promise<SessionKey> {
  const claims = await verifyToken(services, type, token)
  if (!claims) throw new AppError('unauthorized', `The ${type} token is invalid or expired`)
  return { userId: claims.userId, sessionId: claims.sessionId }
}
