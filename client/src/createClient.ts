import { AppError } from '@memory-companion/domain/appError'
import { Mutex } from 'async-mutex'
import { z } from 'zod'
import { createApiClient } from './api/apiClient'
import type { Client, ClientState } from './client'
import { createEmitter } from './emitter'
import { deleteLibrary, openLibrary, type LibraryHandle } from './openLibrary'
import type { Platform } from './platform'
import { createLibraryRegistry } from './session/libraryRegistry'
import { createSessionManager } from './session/sessionManager'

/** Restores the stored session and opens its library, without waiting for the network. */
export async function createClient(platform: Platform): Promise<Client> {
  const sessionManager = await createSessionManager(platform)
  const registry = createLibraryRegistry(platform.secrets)
  const stateChanges = createEmitter((error) => platform.reportError(error))
  // Serializes opening, closing and deleting libraries.
  const mutex = new Mutex()
  let state: ClientState = { library: null, isSessionExpired: false, isAccountDeleted: false }
  let handle: LibraryHandle | null = null
  let isClosed = false
  let isAccountDeleted = false

  function publishState(): void {
    const library = handle?.library ?? null
    const isSessionExpired = sessionManager.getState().status === 'expired'
    const isUnchanged =
      library === state.library &&
      isSessionExpired === state.isSessionExpired &&
      isAccountDeleted === state.isAccountDeleted
    if (isUnchanged) return
    state = { library, isSessionExpired, isAccountDeleted }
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
      if (session.status === 'deleted') return eraseDeletedAccount(session.userId)
      if (session.status !== 'signedIn') return closeLibrary()
      if (session.userId === handle?.library.userId) return

      isAccountDeleted = false
      await closeLibrary()
      const api = createApiClient(platform, sessionManager, session.userId)
      const { userId, email } = session
      const owner = { userId, email, epoch: sessionManager.getEpoch() }
      const libraryId = await registry.assignLibraryId(owner)
      handle = await openLibrary(platform, { ...owner, libraryId, api })
      publishState()
    })
  }

  async function deleteLocalData(userId: string): Promise<void> {
    await deleteLibrary(platform, await registry.getLibraryId(userId))
    await registry.removeEntry(userId)
  }

  /** After a failure or a crash the session stays `deleted`, so the next start repeats this. */
  async function eraseDeletedAccount(userId: string): Promise<void> {
    isAccountDeleted = true
    await closeLibrary()
    try {
      await deleteLocalData(userId)
      await sessionManager.clearDeletedSession()
    } catch (error) {
      platform.reportError(error)
    }
  }

  async function deleteAccount(): Promise<void> {
    const userId = handle?.library.userId
    if (!userId) throw new AppError('unauthorized', 'No account is signed in')
    const api = createApiClient(platform, sessionManager, userId)
    try {
      await api.sendRequest({ method: 'DELETE', path: '/v1/account', responseSchema: z.void() })
      await sessionManager.markAccountDeleted(userId)
      await applySessionState()
    } catch (error) {
      // After a lost response the repeated request is rejected, and refresh reports the deletion.
      await applySessionState()
      if (!isAccountDeleted) throw error
    }
  }

  /** Deletes the data first: after a crash in between, the next sign-out can still find it. */
  async function signOut(): Promise<void> {
    try {
      await mutex.runExclusive(async () => {
        await closeLibrary()
        const session = sessionManager.getState()
        if (session.status !== 'signedOut') await deleteLocalData(session.userId)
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
      async signInWithIdentity(credential) {
        const result = await sessionManager.signInWithIdentity(credential)
        await applySessionState()
        return result
      },
    },
    getState: () => state,
    subscribe: stateChanges.subscribe,
    signOut,
    deleteAccount,
    close,
  }
}
