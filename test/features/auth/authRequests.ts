import { emailStartResponseSchema, sessionSchema } from '@memory-companion/domain/auth'
import type { Harness } from '../../harness/createHarness'

export const EMAIL = 'ilse@example.com'
export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export const INVALID_CODE = { status: 400, body: { code: 'invalid_sign_in_code' } }
export const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized' } }

type Server = Pick<Harness, 'url'>

export async function postAuth(server: Server, path: string, body: object) {
  const response = await fetch(`${server.url}/v1/auth/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  })
  return readResponse(response)
}

export async function pullWithToken(server: Server, accessToken: string) {
  const headers = { authorization: `Bearer ${accessToken}` }
  return readResponse(await fetch(`${server.url}/v1/sync/pull`, { headers }))
}

/** Requests a mail, and returns the `requestId` with the mail's code, link and secret. */
export async function requestMail(
  harness: Harness,
  { email = EMAIL, ...fields }: { email?: string; language?: string; requestId?: string } = {},
) {
  const { body } = await postAuth(harness, 'email/start', { email, ...fields })
  return { ...emailStartResponseSchema.parse(body), ...harness.readSignInMail(email) }
}

export async function refreshTokens(server: Server, refreshToken: string) {
  const { body } = await postAuth(server, 'refresh', { refreshToken })
  return sessionSchema.parse(body)
}

export function getIncorrectCode(code: string) {
  return code === '00000000' ? '11111111' : '00000000'
}

async function readResponse(response: Response) {
  const body: unknown = response.status === 204 ? undefined : await response.json()
  return { status: response.status, body }
}
