import { Paths } from 'expo-file-system'
import { deleteFile } from './deleteFile'

/** Ignores a `uri` outside the cache directory, because another app or extension owns that file. */
export async function deleteTemporaryFile(uri: string): Promise<void> {
  if (uri.startsWith(Paths.cache.uri)) deleteFile(uri)
}
