import { randomUUID } from 'expo-crypto'
import { Paths } from 'expo-file-system'
import { ensureTemporaryDirectory } from './temporaryFiles'

/** Returns an unused URI in the temporary directory, which sign-out deletes. */
export function generateTemporaryUri(extension: string): string {
  return Paths.join(ensureTemporaryDirectory(), `${randomUUID()}.${extension}`)
}
