import { Directory, Paths } from 'expo-file-system'
import { clearSharedPayloads } from 'expo-sharing'

const TEMPORARY_DIRECTORY_NAME = 'temporary'
/** Where Expo's pickers and expo-image-manipulator write their output. */
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator']

/** Returns the app's own directory in the cache, which the system can delete at any time. */
export function ensureTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME)
  directory.create({ idempotent: true })
  return directory
}

/**
 * Includes a pending share, which would otherwise open for the next account. The rest of the cache
 * directory holds no user content, and other libraries are using it.
 */
export async function deleteTemporaryFiles(): Promise<void> {
  clearSharedPayloads()
  for (const name of [TEMPORARY_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name)
    if (directory.exists) directory.delete()
  }
}
