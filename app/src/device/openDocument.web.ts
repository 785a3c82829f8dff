import type { PickedFile } from '@memory-companion/client/imports/generateChunks'
import type { DocumentPickerAsset } from 'expo-document-picker'

export function openDocument({
  file,
}: DocumentPickerAsset): Pick<PickedFile, 'size' | 'readBytes'> {
  if (!file) throw new Error('The picked asset has no `file`')
  return {
    size: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  }
}
