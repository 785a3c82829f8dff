import path from 'node:path'
import type { ConfigContext, ExpoConfig } from 'expo/config'

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.memorycompanion.app'

/** Apple does not reliably read the privacy manifests of static pods, so they are repeated here. */
const REASONS_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
}

/** Shared by this project and `dev/app`, so that one development build can load either. */
export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  function getAssetPath(fileName: string): string {
    return path.relative(projectRoot, path.join(__dirname, 'assets', fileName))
  }

  return {
    name: 'Memory Companion',
    slug: 'memory-companion',
    version: '1.0.0',
    scheme: 'memorycompanion',
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      privacyManifests: {
        NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
          ([category, reasons]) => ({
            NSPrivacyAccessedAPIType: category,
            NSPrivacyAccessedAPITypeReasons: reasons,
          }),
        ),
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: '#1F6B5C',
      },
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    web: { output: 'single', favicon: getAssetPath('logo.png') },
    plugins: [
      'expo-router',
      'expo-sqlite',
      ['expo-localization', { supportedLocales: ['en', 'es', 'de', 'fr'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Take a photo of something you want to remember.',
          photosPermission: 'Choose a photo to save as a memory.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Add where you are to a memory, only when you ask for it.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('logo.png'),
          imageWidth: 112,
          backgroundColor: '#FAF7F2',
          dark: { image: getAssetPath('logo.png'), backgroundColor: '#151412' },
        },
      ],
    ],
  }
}
