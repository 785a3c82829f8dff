import { CryptoDigestAlgorithm, digest } from 'expo-crypto'

/** Returns the SHA-256 of `content` in lower-case hexadecimal. */
export async function hashContent(content: ArrayBuffer): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(content))
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('')
}
