import type { GoogleIdentityProvider } from '@memory-companion/server/interfaces/identityProvider'
import { createIdentityTokenVerifier } from './identityTokenVerifier'

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com']

interface GoogleIdentityOptions {
  keysUrl: string
  webClientId: string
  /** A token from the iOS app can have this audience instead of `webClientId`. */
  iosClientId?: string
}

export function createGoogleIdentityProvider({
  keysUrl,
  webClientId,
  iosClientId,
}: GoogleIdentityOptions): GoogleIdentityProvider {
  const audiences = iosClientId ? [webClientId, iosClientId] : [webClientId]
  const verifyToken = createIdentityTokenVerifier({ keysUrl, issuers: ISSUERS, audiences })

  return {
    webClientId,
    async verifyIdentityToken(identityToken, now) {
      const { hostedDomain, ...identity } = await verifyToken(identityToken, now)
      const { email } = identity
      // Google is authoritative only for the mailboxes that it hosts.
      const isEmailTrusted =
        email !== null && (email.endsWith('@gmail.com') || hostedDomain !== null)
      return { ...identity, isEmailTrusted }
    },
  }
}
