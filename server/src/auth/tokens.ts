import { errors, jwtVerify, SignJWT } from 'jose'
import { z } from 'zod'
import type { Services } from '../services'

const ALGORITHM = 'HS256'

type TokenServices = Pick<Services, 'clock' | 'config'>

/** The token's `aud`, so that no type is accepted in place of another. */
type TokenType = 'access' | 'refresh' | 'export'

export interface TokenClaims {
  userId: string
  sessionId: string
  generation: number
  /** The database's sync epoch when a refresh token was issued. */
  epoch?: string
}

const payloadSchema = z.object({
  sub: z.uuid(),
  sid: z.uuid(),
  gen: z.int(),
  epoch: z.string().optional(),
})

export function signToken(
  { config }: Pick<Services, 'config'>,
  type: TokenType,
  { userId, sessionId, generation, epoch }: TokenClaims,
  expiresAt: Date,
): Promise<string> {
  return new SignJWT({ sid: sessionId, gen: generation, epoch })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setAudience(type)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(config.tokenSecret))
}

/** Returns null if `token` is malformed, forged, expired or of another type. */
export async function verifyToken(
  { clock, config }: TokenServices,
  type: TokenType,
  token: string,
): Promise<TokenClaims | null> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(config.tokenSecret), {
      algorithms: [ALGORITHM],
      audience: type,
      requiredClaims: ['exp'],
      currentDate: clock.now(),
    })
    const claims = payloadSchema.safeParse(payload).data
    if (!claims) return null
    return {
      userId: claims.sub,
      sessionId: claims.sid,
      generation: claims.gen,
      epoch: claims.epoch,
    }
  } catch (error) {
    if (error instanceof errors.JOSEError) return null
    throw error
  }
}
