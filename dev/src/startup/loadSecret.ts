import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'

export function generateSecret(): string {
  return randomBytes(32).toString('base64url')
}

/** Generates the file on first use, so that sessions and signed links survive a restart. */
export function loadSecret(path: string): string {
  const storedSecret = existsSync(path) ? readFileSync(path, 'utf8').trim() : ''
  if (storedSecret) return storedSecret

  const secret = generateSecret()
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(path, secret, { mode: 0o600 })
  return secret
}
