import { getCurrentPlace } from './location'
import type { Permission } from './permissionState'

/** A browser takes photos through its file chooser, which no site permission governs. */
export const cameraPermission: Permission = {
  getState: () => Promise.resolve('notRequired'),
  requestAccess: () => Promise.resolve(),
}

export const locationPermission: Permission = {
  async getState() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' })
    return state === 'prompt' ? 'undetermined' : state
  },
  // A browser shows its prompt only when a page reads the position.
  requestAccess: getCurrentPlace,
}

export const openSystemSettings = null

/** The page regains focus when the user closes the browser's site settings. */
export function subscribeToPermissionChanges(listener: () => void): () => void {
  window.addEventListener('focus', listener)
  return () => window.removeEventListener('focus', listener)
}
