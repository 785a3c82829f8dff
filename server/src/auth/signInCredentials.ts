import { createHmac, randomBytes, randomInt } from 'node:crypto'
import { SIGN_IN_CODE_LENGTH } from '@memory-companion/domain/auth'

const LINK_SECRET_BYTE_COUNT = 16

export interface SignInCredentials {
  code: string
  secret: string
}

export function generateCredentials(): SignInCredentials {
  return {
    code: String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0'),
    // Hexadecimal, because mail clients can drop a trailing `-` or `_` from a link.
    secret: randomBytes(LINK_SECRET_BYTE_COUNT).toString('hex'),
  }
}

/** The hash is keyed, because an unkeyed hash of eight digits can be reversed by enumeration. */
export function hashCredential(tokenSecret: string, requestId: string, credential: string): string {
  return createHmac('sha256', tokenSecret)
    .update(`sign-in:${requestId}:${credential}`)
    .digest('hex')
}
