import { errors, jwtVerify, SignJWT } from 'jose'
import { z } from 'zod'
import type { Services } from '../services'

const ALGORITHM = 'HS256'

type TokenServices = Pick<Services, 'clock' | 'config'>

/** The token's `aud`, so that neither type is accepted in place of the other. */
type TokenType = 'access' | 'refresh'

export interface TokenClaims {
  userId: string
  sessionId: string
  generation: number
}

const payloadSchema = z.object({ sub: z.uuid(), sid: z.uuid(), gen: z.int() })

export function signToken(
  { config }: Pick<Services, 'config'>,
  type: TokenType,
  { userId, sessionId, generation }: TokenClaims,
  expiresAt: Date,
): Promise<string> {
  return new SignJWT({ sid: sessionId, gen: generation })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setAudience(type)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(config.tokenSecret))
}

/** Returns null if `token` is malformed, forged, expired or of the other type. */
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
    return { userId: claims.sub, sessionId: claims.sid, generation: claims.gen }
  } catch (error) {
    if (error instanceof errors.JOSEError) return null
    throw error
  }
}
