import type { PickedFile } from '@memory-companion/client/imports/generateChunks'
import type { DocumentPickerAsset } from 'expo-document-picker'
import { File, FileMode } from 'expo-file-system'

export function openDocument({ uri }: DocumentPickerAsset): Pick<PickedFile, 'size' | 'readBytes'> {
  const file = new File(uri)
  return {
    // A document provider can report no size, or a stale one, so the copy is measured.
    size: file.size,
    // `File.slice` would load the whole file.
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly)
      try {
        handle.offset = offset
        return handle.readBytes(length)
      } finally {
        handle.close()
      }
    },
  }
}
