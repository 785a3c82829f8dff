import type { Library } from './library'
import type { IdentityCredential, IdentitySignInResult } from './session/identitySignIn'

export interface ClientState {
  /** Null while signed out. */
  library: Library | null
  /** True after the server rejected the session. The account's local data is retained. */
  isSessionExpired: boolean
  /** True from learning of the account's deletion until the next sign-in or restart. */
  isAccountDeleted: boolean
}

/** A method that signs in resolves after `ClientState.library` is open. */
interface ClientAuth {
  startEmailSignIn(email: string): Promise<void>
  getPendingSignIn(): Promise<{ email: string } | null>
  verifyCode(code: string): Promise<void>
  verifyLinkSecret(secret: string): Promise<void>
  signInWithIdentity(credential: IdentityCredential): Promise<IdentitySignInResult>
}

export interface Client {
  auth: ClientAuth
  /** Returns the same object until the state changes. */
  getState(): ClientState
  /** Returns a function that removes the listener. */
  subscribe(listener: () => void): () => void
  /** Ends the session and deletes the account's local data, unsynced work included. */
  signOut(): Promise<void>
  /** Deletes the account on the server, and only then its local data. */
  deleteAccount(): Promise<void>
  close(): Promise<void>
}
