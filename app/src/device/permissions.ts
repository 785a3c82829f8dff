import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker'
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location'
import { Linking } from 'react-native'
import { mapPermissionResponse, type Permission } from './permissionState'
import { subscribeToForeground } from './subscribeToForeground'

export const cameraPermission: Permission = {
  getState: () => getCameraPermissionsAsync().then(mapPermissionResponse),
  requestAccess: () => requestCameraPermissionsAsync(),
}

export const locationPermission: Permission = {
  getState: () => getForegroundPermissionsAsync().then(mapPermissionResponse),
  requestAccess: () => requestForegroundPermissionsAsync(),
}

/** Null on a platform whose settings an app cannot open. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings()

/** Calls `listener` whenever a permission may have changed. Returns a function that removes it. */
export function subscribeToPermissionChanges(listener: () => void): () => void {
  return subscribeToForeground(listener)
}
