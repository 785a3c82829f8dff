import { generateKeyPair } from 'node:crypto'
import { promisify } from 'node:util'

// With `generateKeyPairSync`, Node deadlocks if a garbage collection runs while jose exports the key.
const generateKeyPairAsync = promisify(generateKeyPair)

export function generateRsaKeyPair() {
  return generateKeyPairAsync('rsa', { modulusLength: 2048 })
}

export function generateEcKeyPair() {
  return generateKeyPairAsync('ec', { namedCurve: 'P-256' })
}
