import { permissionPromptMessages } from '../src/locales/permissionPromptMessages'
import type { PluginList } from './pluginList'

export const androidPermissions = {
  // Without it, expo-notifications silently schedules inexact alarms.
  permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  // The project template and the libraries declare these for features that the app does not use.
  blockedPermissions: [
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.ACTIVITY_RECOGNITION',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_AUDIO',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VIDEO',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ],
}

export const permissionPlugins: PluginList = [
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-image-picker',
    {
      cameraPermission: permissionPromptMessages.en.camera,
      // The system picker shows no dialog, but the App Store requires a text for the linked API.
      photosPermission: permissionPromptMessages.en.photos,
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: permissionPromptMessages.en.location,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
]
