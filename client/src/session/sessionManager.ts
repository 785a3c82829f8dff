import { AppError } from '@memory-companion/domain/appError'
import { sessionSchema, type Session } from '@memory-companion/domain/auth'
import { Mutex } from 'async-mutex'
import { z } from 'zod'
import { hasErrorCode } from '../api/apiErrors'
import { sendJsonRequest } from '../api/sendJsonRequest'
import { createEmitter } from '../emitter'
import type { Platform } from '../platform'
import { createEmailSignIn, deleteSignInRequest, type EmailSignIn } from './emailSignIn'
import {
  signInWithIdentity,
  type IdentityCredential,
  type IdentitySignInResult,
} from './identitySignIn'
import { createJsonSecret } from './jsonSecret'
import { createRevocationQueue } from './revocationQueue'

const tokensSchema = sessionSchema.pick({ accessToken: true, refreshToken: true })
type Tokens = z.infer<typeof tokensSchema>

const storedSessionSchema = z.object({
  userId: z.uuid(),
  email: z.string(),
  epoch: z.string().optional(),
  /** Null once the server has rejected the refresh token. */
  tokens: tokensSchema.nullable(),
  /** True from the account's deletion until its local data is deleted too. */
  isAccountDeleted: z.boolean().optional(),
})
type StoredSession = z.infer<typeof storedSessionSchema>

export type SessionState =
  | { status: 'signedOut' }
  | { status: 'signedIn' | 'expired' | 'deleted'; userId: string; email: string }

export interface SessionManager extends EmailSignIn {
  signInWithIdentity(credential: IdentityCredential): Promise<IdentitySignInResult>
  getState(): SessionState
  /** Returns the server's sync epoch at sign-in. */
  getEpoch(): string | null
  /** Calls `listener` on sign-in, expiry, deletion and sign-out. Returns its remover. */
  subscribe(listener: () => void): () => void
  /** Throws `unauthorized` unless `userId` is signed in. */
  getAccessToken(userId: string): string
  /**
   * Returns a replacement for `rejectedToken`. Concurrent calls share one request.
   * Only the API's own 401 expires the session; any other failure is rethrown.
   */
  refreshAccessToken(userId: string, rejectedToken: string): Promise<string>
  /** Works offline too: the server session is then revoked on reconnect or at the next start. */
  signOut(): Promise<void>
  /** Sets the status `deleted`, unless `userId` is no longer the session's account. */
  markAccountDeleted(userId: string): Promise<void>
  /** Changes the status `deleted` to `signedOut`. Any other status is kept. */
  clearDeletedSession(): Promise<void>
  /** Aborts a refresh in progress and removes the network listener. */
  close(): void
}

export async function createSessionManager(platform: Platform): Promise<SessionManager> {
  const storage = createJsonSecret(platform.secrets, 'session', storedSessionSchema)
  const revocationQueue = createRevocationQueue(platform)
  const stateChanges = createEmitter(platform.reportError)
  const closeController = new AbortController()
  // Serializes changes of `session`. It is never held during a network request.
  const mutex = new Mutex()
  const refreshesByToken = new Map<string, Promise<void>>()
  let session = await storage.readValue()

  function getState(): SessionState {
    if (!session) return { status: 'signedOut' }
    const { userId, email, tokens, isAccountDeleted } = session
    if (isAccountDeleted) return { status: 'deleted', userId, email }
    return { status: tokens ? 'signedIn' : 'expired', userId, email }
  }

  function getTokens(userId: string): Tokens {
    if (session?.userId !== userId || !session.tokens) {
      throw new AppError('unauthorized', `userId ${userId} has no session on this device`)
    }
    return session.tokens
  }

  async function storeSession(nextSession: StoredSession | null): Promise<void> {
    await storage.writeValue(nextSession)
    session = nextSession
  }

  async function startSession({
    userId,
    email,
    epoch,
    accessToken,
    refreshToken,
  }: Session): Promise<void> {
    const tokens = { accessToken, refreshToken }
    await mutex.runExclusive(() => storeSession({ userId, email, epoch, tokens }))
    stateChanges.emit()
    await deleteSignInRequest(platform)
  }

  async function refreshSession(refreshToken: string): Promise<void> {
    const result = await requestTokens(platform, refreshToken, closeController.signal)
    await mutex.runExclusive(async () => {
      // A sign-out or sign-in during the request makes its result obsolete.
      if (session?.tokens?.refreshToken !== refreshToken) return
      await storeSession({ ...session, ...result })
      if (!result.tokens) stateChanges.emit()
    })
  }

  async function refreshAccessToken(userId: string, rejectedToken: string): Promise<string> {
    const { accessToken, refreshToken } = getTokens(userId)
    if (accessToken !== rejectedToken) return accessToken

    let refresh = refreshesByToken.get(refreshToken)
    if (!refresh) {
      refresh = refreshSession(refreshToken).finally(() => refreshesByToken.delete(refreshToken))
      refreshesByToken.set(refreshToken, refresh)
    }
    await refresh
    return getTokens(userId).accessToken
  }

  async function signOut(): Promise<void> {
    await mutex.runExclusive(async () => {
      if (session?.tokens) await revocationQueue.enqueueToken(session.tokens.refreshToken)
      await storeSession(null)
    })
    stateChanges.emit()
    await revocationQueue.flushQueue()
  }

  function markAccountDeleted(userId: string): Promise<void> {
    return mutex.runExclusive(async () => {
      if (session?.userId !== userId) return
      await storeSession({ ...session, tokens: null, isAccountDeleted: true })
      stateChanges.emit()
    })
  }

  function clearDeletedSession(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (session?.isAccountDeleted) await storeSession(null)
    })
  }

  void revocationQueue.flushQueue()
  const unsubscribeFromNetwork = platform.network.subscribe((isOnline) => {
    if (isOnline) void revocationQueue.flushQueue()
  })

  return {
    ...createEmailSignIn(platform, startSession),
    signInWithIdentity: (credential) => signInWithIdentity(platform, credential, startSession),
    getState,
    getEpoch: () => session?.epoch ?? null,
    subscribe: stateChanges.subscribe,
    getAccessToken: (userId) => getTokens(userId).accessToken,
    refreshAccessToken,
    signOut,
    markAccountDeleted,
    clearDeletedSession,
    close() {
      closeController.abort()
      unsubscribeFromNetwork()
    },
  }
}

/** `tokens` is null if the server rejects `refreshToken`. */
async function requestTokens(
  platform: Platform,
  refreshToken: string,
  signal: AbortSignal,
): Promise<Pick<StoredSession, 'tokens' | 'isAccountDeleted'>> {
  try {
    const tokens = await sendJsonRequest(platform, {
      method: 'POST',
      path: '/v1/auth/refresh',
      body: { refreshToken },
      responseSchema: tokensSchema,
      signal,
    })
    return { tokens }
  } catch (error) {
    if (hasErrorCode(error, 'account_deleted')) return { tokens: null, isAccountDeleted: true }
    if (hasErrorCode(error, 'unauthorized')) return { tokens: null }
    throw error
  }
}
