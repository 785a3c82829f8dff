import { AppError } from '@memory-companion/domain/appError'
import {
  emailSchema,
  emailStartResponseSchema,
  normalizeSignInCode,
  sessionSchema,
  SIGN_IN_LIFETIME_MS,
  type Session,
} from '@memory-companion/domain/auth'
import { Mutex } from 'async-mutex'
import { z } from 'zod'
import { sendJsonRequest } from '../api/sendJsonRequest'
import type { Platform } from '../platform'
import { createJsonSecret, type JsonSecret } from './jsonSecret'

const signInRequestSchema = z.object({
  requestId: z.string(),
  email: z.string(),
  /** Expiry of the latest mail. Null until the server has confirmed one. */
  expiresAtMs: z.number().nullable(),
})
type SignInRequest = z.infer<typeof signInRequestSchema>

export interface EmailSignIn {
  /** Sends a mail. Earlier mails to the same address stay valid until they expire. */
  startEmailSignIn(email: string): Promise<void>
  /** Returns the recipient of an unexpired mail that this device requested. */
  getPendingSignIn(): Promise<{ email: string } | null>
  /** Throws `not_found` if this device requested no mail. */
  verifyCode(code: string): Promise<void>
  /** Throws `not_found` if this device requested no mail. */
  verifyLinkSecret(secret: string): Promise<void>
}

export function createEmailSignIn(
  platform: Platform,
  startSession: (session: Session) => Promise<void>,
): EmailSignIn {
  const storage = createRequestStorage(platform)
  // Concurrent starts must share one requestId.
  const mutex = new Mutex()

  // The id is stored before it is sent, so a mail is usable even if the response is lost.
  async function getOrCreateRequest(email: string): Promise<SignInRequest> {
    const storedRequest = await storage.readValue()
    if (storedRequest?.email === email) return storedRequest

    const request = { requestId: platform.generateUuid(), email, expiresAtMs: null }
    await storage.writeValue(request)
    return request
  }

  async function startEmailSignIn(emailInput: string): Promise<void> {
    const email = emailSchema.safeParse(emailInput).data
    if (!email) throw new AppError('invalid_input', 'email is not a valid address')

    const { requestId } = await mutex.runExclusive(() => getOrCreateRequest(email))
    await sendJsonRequest(platform, {
      method: 'POST',
      path: '/v1/auth/email/start',
      body: { requestId, email, language: platform.getLanguage() },
      responseSchema: emailStartResponseSchema,
    })
    await storeSentRequest(platform, { requestId, email })
  }

  async function getPendingSignIn(): Promise<{ email: string } | null> {
    const request = await storage.readValue()
    if (!request?.expiresAtMs || request.expiresAtMs <= platform.clock.now().getTime()) return null
    return { email: request.email }
  }

  async function verifyCredential(
    credential: { code: string } | { secret: string },
  ): Promise<void> {
    const request = await storage.readValue()
    if (!request) throw new AppError('not_found', 'This device has no sign-in request')

    const session = await sendJsonRequest(platform, {
      method: 'POST',
      path: '/v1/auth/email/verify',
      body: { ...credential, requestId: request.requestId, timeZone: platform.getTimeZone() },
      responseSchema: sessionSchema,
    })
    await startSession(session)
  }

  return {
    startEmailSignIn,
    getPendingSignIn,
    verifyCode: (code) => verifyCredential({ code: normalizeSignInCode(code) }),
    verifyLinkSecret: (secret) => verifyCredential({ secret }),
  }
}

/** Records that the server has just sent a mail for `requestId`. */
export function storeSentRequest(
  platform: Platform,
  { requestId, email }: Pick<SignInRequest, 'requestId' | 'email'>,
): Promise<void> {
  const expiresAtMs = platform.clock.now().getTime() + SIGN_IN_LIFETIME_MS
  return createRequestStorage(platform).writeValue({ requestId, email, expiresAtMs })
}

export function deleteSignInRequest(platform: Platform): Promise<void> {
  return createRequestStorage(platform).writeValue(null)
}

function createRequestStorage({ secrets }: Platform): JsonSecret<SignInRequest> {
  return createJsonSecret(secrets, 'signInRequest', signInRequestSchema)
}
