import type { PickedFile } from '@memory-companion/client/imports/generateChunks'
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker'
import { openDocument } from './openDocument'

export interface PickedDocument extends PickedFile {
  /** A temporary file or an object URL, which the caller deletes. */
  uri: string
}

/** Opens the system's file picker. Returns an empty list if the user cancels. */
export async function pickDocuments(): Promise<PickedDocument[]> {
  // There is no type filter, because phones have no media type for .enex or .md.
  const { assets } = await getDocumentAsync({
    multiple: true,
    copyToCacheDirectory: true,
    base64: false,
  })
  return (assets ?? []).map(createPickedDocument)
}

export function createPickedDocument(asset: DocumentPickerAsset): PickedDocument {
  return {
    ...openDocument(asset),
    uri: asset.uri,
    name: asset.name,
    modifiedAt: asset.lastModified > 0 ? new Date(asset.lastModified).toISOString() : undefined,
  }
}
