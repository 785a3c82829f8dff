import { randomUUID } from 'expo-crypto'
import { Paths } from 'expo-file-system'

/** Returns an unused URI in the cache directory. */
export function generateTemporaryUri(extension: string): string {
  return Paths.join(Paths.cache, `${randomUUID()}.${extension}`)
}
