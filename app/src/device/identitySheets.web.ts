import type { IdentitySheet } from './identitySheets'

/** A browser has no platform sign-in sheet. Every account can sign in there by e-mail. */
export async function listIdentitySheets(): Promise<IdentitySheet[]> {
  return []
}
