import { getUnixTime } from 'date-fns/getUnixTime'
import { errors, jwtVerify, SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'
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
}

const payloadSchema = z.object({
  sub: z.uuid(),
  sid: z.uuid(),
  gen: z.int(),
  exp: z.number(),
})
type Payload = z.infer<typeof payloadSchema>

// A device sends one token many times, and WebCrypto checks each signature on another thread.
const verifiedPayloads = new LRUCache<string, Payload>({ max: 5000 })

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

/** Returns null if `token` is malformed, forged, expired or of another type. */
export async function verifyToken(
  services: TokenServices,
  type: TokenType,
  token: string,
): Promise<TokenClaims | null> {
  const cacheKey = `${type}:${services.config.tokenSecret}:${token}`
  const payload = verifiedPayloads.get(cacheKey) ?? (await verifyPayload(services, type, token))
  if (!payload || payload.exp <= getUnixTime(services.clock.now())) return null

  verifiedPayloads.set(cacheKey, payload)
  const { sub: userId, sid: sessionId, gen: generation } = payload
  return { userId, sessionId, generation }
}

async function verifyPayload(
  { clock, config }: TokenServices,
  type: TokenType,
  token: string,
): Promise<Payload | null> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(config.tokenSecret), {
      algorithms: [ALGORITHM],
      audience: type,
      currentDate: clock.now(),
    })
    return payloadSchema.safeParse(payload).data ?? null
  } catch (error) {
    if (error instanceof errors.JOSEError) return null
    throw error
  }
}
