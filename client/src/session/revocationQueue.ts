import { Mutex } from 'async-mutex'
import { z } from 'zod'
import { isTransientError } from '../api/apiErrors'
import { sendJsonRequest } from '../api/sendJsonRequest'
import type { Platform } from '../platform'
import { createJsonSecret } from './jsonSecret'

// The iOS keychain can reject values above 2 KB.
const MAX_TOKEN_COUNT = 5
const SIGN_OUT_TIMEOUT_MS = 5000

interface RevocationQueue {
  enqueueToken(refreshToken: string): Promise<void>
  /** Revokes the queued sessions on the server. Never throws: a failed one stays queued. */
  flushQueue(): Promise<void>
}

/** Stores the refresh tokens of signed-out sessions until the server has revoked them. */
export function createRevocationQueue(platform: Platform): RevocationQueue {
  const storage = createJsonSecret(platform.secrets, 'pendingRevocations', z.array(z.string()))
  const mutex = new Mutex()

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return mutex.runExclusive(async () => {
      const tokens = update((await storage.readValue()) ?? [])
      await storage.writeValue(tokens.length > 0 ? tokens.slice(-MAX_TOKEN_COUNT) : null)
    })
  }

  async function flushQueue(): Promise<void> {
    try {
      for (const refreshToken of (await storage.readValue()) ?? []) {
        await sendJsonRequest(platform, {
          method: 'POST',
          path: '/v1/auth/sign-out',
          body: { refreshToken },
          responseSchema: z.void(),
          timeoutMs: SIGN_OUT_TIMEOUT_MS,
        })
        await updateTokens((tokens) => tokens.filter((token) => token !== refreshToken))
      }
    } catch (error) {
      if (!isTransientError(error)) platform.reportError(error)
    }
  }

  return {
    enqueueToken: (refreshToken) => updateTokens((tokens) => [...tokens, refreshToken]),
    flushQueue,
  }
}
