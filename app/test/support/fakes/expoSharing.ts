import { Directory, File, Paths } from 'expo-file-system'
import type { SharePayload } from 'expo-sharing'
import { Platform } from 'react-native'

export type SharedItem = { text: string } | { url: string } | { name: string; content: Uint8Array }

let sharedItems: SharedItem[] = []

export const shareAsync = jest.fn()

/** Replaces the pending share. Like the iOS extension, this copies its files at once. */
export function setSharedItems(items: SharedItem[]) {
  sharedItems = items
  if (Platform.OS === 'ios') items.forEach(copyItem)
}

export function getSharedPayloads() {
  return sharedItems.map(createPayload)
}

export async function getResolvedSharedPayloadsAsync() {
  return sharedItems.map((item) => {
    if ('url' in item) throw new Error('Resolving a URL sends a network request')
    const originalName = 'name' in item ? item.name : null
    const contentUri = copyItem(item)?.replace('file:///', 'file:/')
    return { ...createPayload(item), originalName, contentUri }
  })
}

export function clearSharedPayloads() {
  sharedItems = []
  const directory = getDirectory()
  if (directory.exists) directory.delete()
}

function createPayload(item: SharedItem): SharePayload {
  if ('text' in item) return { shareType: 'text', value: item.text }
  if ('url' in item) return { shareType: 'url', value: item.url }
  const fileUri = new File(getDirectory(), item.name).uri
  return {
    shareType: 'image',
    value: Platform.OS === 'ios' ? fileUri : `content://media/${item.name}`,
  }
}

function copyItem(item: SharedItem) {
  if (!('content' in item)) return null
  const file = new File(getDirectory(), item.name)
  file.create({ intermediates: true, overwrite: true })
  file.write(item.content)
  return file.uri
}

/** The iOS app group's directory is outside the app's cache. */
function getDirectory() {
  return new Directory(Platform.OS === 'ios' ? Paths.document : Paths.cache, 'expo-sharing')
}
