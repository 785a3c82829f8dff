import { File } from 'expo-file-system'

/** Deletes the file at `uri`, if there is one. */
export function deleteFile(uri: string): void {
  const file = new File(uri)
  if (file.exists) file.delete()
}
