import { Mutex } from 'async-mutex'
import { createApiClient } from './api/apiClient'
import type { Client, ClientState } from './client'
import { createEmitter } from './emitter'
import { deleteLibrary, openLibrary, type LibraryHandle } from './openLibrary'
import type { Platform } from './platform'
import { createSessionManager } from './session/sessionManager'

/** Restores the stored session and opens its library, without waiting for the network. */
export async function createClient(platform: Platform): Promise<Client> {
  const sessionManager = await createSessionManager(platform)
  const stateChanges = createEmitter((error) => platform.reportError(error))
  // Serializes opening, closing and deleting libraries.
  const mutex = new Mutex()
  let state: ClientState = { library: null, isSessionExpired: false }
  let handle: LibraryHandle | null = null
  let isClosed = false

  function publishState(): void {
    const library = handle?.library ?? null
    const isSessionExpired = sessionManager.getState().status === 'expired'
    if (library === state.library && isSessionExpired === state.isSessionExpired) return
    state = { library, isSessionExpired }
    stateChanges.emit()
  }

  async function closeLibrary(): Promise<void> {
    const closingHandle = handle
    handle = null
    // Listeners stop using the library before its database closes.
    if (!isClosed) publishState()
    await closingHandle?.close()
  }

  /** Makes the open library the signed-in account's. */
  function applySessionState(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (isClosed) return
      const session = sessionManager.getState()
      if (session.status !== 'signedIn') return closeLibrary()
      if (session.userId === handle?.library.userId) return

      await closeLibrary()
      const api = createApiClient(platform, sessionManager, session.userId)
      handle = await openLibrary(platform, { userId: session.userId, email: session.email, api })
      publishState()
    })
  }

  /** Deletes the data first: after a crash in between, the next sign-out can still find it. */
  async function signOut(): Promise<void> {
    try {
      await mutex.runExclusive(async () => {
        await closeLibrary()
        const session = sessionManager.getState()
        if (session.status !== 'signedOut') await deleteLibrary(platform, session.userId)
      })
    } finally {
      await sessionManager.signOut()
    }
  }

  function close(): Promise<void> {
    isClosed = true
    sessionManager.close()
    return mutex.runExclusive(closeLibrary)
  }

  sessionManager.subscribe(() => {
    applySessionState().catch((error: unknown) => platform.reportError(error))
  })
  try {
    await applySessionState()
  } catch (error) {
    await close()
    throw error
  }

  return {
    auth: {
      startEmailSignIn: sessionManager.startEmailSignIn,
      getPendingSignIn: sessionManager.getPendingSignIn,
      verifyCode: (code) => sessionManager.verifyCode(code).then(applySessionState),
      verifyLinkSecret: (secret) => sessionManager.verifyLinkSecret(secret).then(applySessionState),
    },
    getState: () => state,
    subscribe: stateChanges.subscribe,
    signOut,
    close,
  }
}
