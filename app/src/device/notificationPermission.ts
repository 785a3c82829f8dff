import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications'
import { mapPermissionResponse, type PermissionState } from './permissionState'

export async function getNotificationPermission(): Promise<PermissionState> {
  return mapPermissionResponse(await getPermissionsAsync())
}

export async function requestNotificationPermission(): Promise<PermissionState> {
  return mapPermissionResponse(await requestPermissionsAsync())
}
