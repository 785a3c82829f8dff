export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1

const itemsByKey = new Map<string, { value: string; keychainAccessible?: number }>()
let isDeviceLocked = false

export async function setItemAsync(
  key: string,
  value: string,
  options: { keychainAccessible?: number } = {},
) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key ${key}`)
  itemsByKey.set(key, { value, ...options })
}

export async function getItemAsync(key: string) {
  const item = itemsByKey.get(key)
  if (!item) return null
  if (isDeviceLocked && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
    throw new Error('User interaction is not allowed')
  }
  return item.value
}

export async function deleteItemAsync(key: string) {
  itemsByKey.delete(key)
}

export function lockDevice() {
  isDeviceLocked = true
}

export function resetSecureStore() {
  itemsByKey.clear()
  isDeviceLocked = false
}
