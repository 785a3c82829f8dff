/** The claims of an identity token whose signature, issuer, audience and expiry are valid. */
export interface VerifiedIdentity {
  subject: string
  /** Null unless the provider has verified the address. */
  email: string | null
  /** False if the address may have changed owners since the provider verified it. */
  isEmailTrusted: boolean
  nonce: string | null
  expiresAt: Date
}

/** Methods throw `invalid_identity_token` or `identity_provider_unavailable`. */
interface IdentityProvider {
  verifyIdentityToken(identityToken: string, now: Date): Promise<VerifiedIdentity>
}

export interface AppleIdentityProvider extends IdentityProvider {
  /** A code works once, within five minutes. */
  exchangeAuthorizationCode(
    authorizationCode: string,
    now: Date,
  ): Promise<{ subject: string; refreshToken: string }>
  /** Ends the user's authorization of the app. Succeeds for a token that is already invalid. */
  revokeRefreshToken(refreshToken: string, now: Date): Promise<void>
}

export interface GoogleIdentityProvider extends IdentityProvider {
  webClientId: string
}
