import type { SourcePhoto } from '@memory-companion/client/photoBatches/photoBatch'
import { File } from 'expo-file-system'
import { getResolvedSharedPayloadsAsync, type SharePayload } from 'expo-sharing'
import { Platform } from 'react-native'
import type { IncomingContent } from './openIncomingContent'

/** Never resolves a link, because expo-sharing would request it and fail without a network. */
export async function readSharedContent(payloads: SharePayload[]): Promise<IncomingContent> {
  const texts = payloads.filter(({ shareType }) => shareType === 'text').map(({ value }) => value)
  const links = payloads.filter(({ shareType }) => shareType === 'url').map(({ value }) => value)
  // Some apps share a link both by itself and inside their text.
  const newLinks = links.filter((link) => !texts.some((text) => text.includes(link)))
  return { text: [...texts, ...newLinks].join('\n'), photos: await readSharedPhotos(payloads) }
}

async function readSharedPhotos(payloads: SharePayload[]): Promise<SourcePhoto[]> {
  const files = payloads.filter(isFilePayload)
  if (files.length === 0) return []
  // The iOS extension has already copied the files to the app group's directory.
  if (Platform.OS === 'ios')
    return files.map(({ value }) => ({ uri: value, name: new File(value).name }))

  // On Android, resolving copies each `content:` URI to the cache and reads its display name.
  const resolvedFiles = (await getResolvedSharedPayloadsAsync()).filter(isFilePayload)
  return resolvedFiles.map(({ value, contentUri, originalName }) => ({
    // Java writes `file:/path`, and the other native modules expect `file:///path`.
    uri: contentUri?.replace(/^file:\/+/, 'file:///') ?? value,
    name: originalName ?? new File(value).name,
  }))
}

/** A photo can arrive with a generic type, so the decoder decides whether a file is an image. */
function isFilePayload({ shareType }: SharePayload): boolean {
  return shareType !== 'text' && shareType !== 'url'
}
