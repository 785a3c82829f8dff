import type { SecretStore } from '@memory-companion/client/platform'
import { File, Paths } from 'expo-file-system'
import * as SecureStore from 'expo-secure-store'

// The default level fails while the phone is locked, when a token refresh can still be in flight.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secretStore: SecretStore = {
  async getSecret(key) {
    if (!getMarkerFile(key).exists) return null
    return await SecureStore.getItemAsync(key, OPTIONS)
  },

  async setSecret(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS)
    const markerFile = getMarkerFile(key)
    if (!markerFile.exists) markerFile.create({ intermediates: true })
  },

  deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
}

/**
 * The iOS keychain survives an uninstall and the document directory does not. An empty file
 * therefore marks each key that this installation wrote, and a reinstalled app starts signed out.
 */
function getMarkerFile(key: string): File {
  return new File(Paths.document, 'secret-markers', key)
}
