// Expo transpiles only this file. tsx lets it import other TypeScript modules.
import 'tsx/cjs'
import path from 'node:path'
import { LANGUAGES } from '@memory-companion/domain/account'
import { ALERT_CHANNEL_ID } from '@memory-companion/domain/alert'
import type { ConfigContext, ExpoConfig } from 'expo/config'
import { parseBuildSettings } from './config/buildSettings'
import { nativeLocales } from './config/nativeLocales'
import { androidPermissions, permissionPlugins } from './config/permissions'
import { privacyManifest } from './config/privacyManifest'
import { createSharingPlugins, withShareExtensionName } from './config/sharing'
import { createGoogleSignInPlugins, createSignInLinkConfig } from './config/signIn'
import { createWidgetPlugins } from './config/widgetPlugins'
import { withCurrentLaunchIntent } from './config/withCurrentLaunchIntent'
import { withLegacyCameraStorage } from './config/withLegacyCameraStorage'
import { withWidgetResources } from './config/withWidgetResources'
import { commonMessages } from './src/locales/commonMessages'
import { APP_SCHEME } from './src/shell/appScheme'
import { darkTheme, lightTheme } from './src/ui/palette'

/** Shared by this project and `dev/app`, so that one development build can load either. */
export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const settings = parseBuildSettings(process.env)
  const signInLinkConfig = createSignInLinkConfig(settings.EXPO_PUBLIC_API_URL)

  function getAssetPath(fileName: string): string {
    return path.relative(projectRoot, path.join(__dirname, 'assets', fileName))
  }

  const config: ExpoConfig = {
    name: commonMessages.en.appName,
    slug: 'memory-companion',
    version: '1.0.0',
    scheme: APP_SCHEME,
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    locales: nativeLocales,
    extra: { eas: { projectId: settings.EAS_PROJECT_ID } },
    ios: {
      bundleIdentifier: settings.APPLICATION_ID,
      appleTeamId: settings.APPLE_TEAM_ID,
      icon: { light: getAssetPath('icon.png'), dark: getAssetPath('icon-dark.png') },
      supportsTablet: true,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      privacyManifests: privacyManifest,
      ...signInLinkConfig.ios,
    },
    android: {
      package: settings.APPLICATION_ID,
      // A backup would contain the scheduled notifications, and restore them without their account.
      allowBackup: false,
      googleServicesFile: settings.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('monochrome-icon.png'),
        backgroundColor: lightTheme.colors.accent,
      },
      ...androidPermissions,
      ...signInLinkConfig.android,
    },
    web: { output: 'single', favicon: getAssetPath('logo.png') },
    plugins: [
      'expo-router',
      'expo-sqlite',
      'expo-apple-authentication',
      'expo-iap',
      'expo-background-task',
      ['expo-localization', { supportedLocales: LANGUAGES }],
      [
        'expo-notifications',
        {
          icon: getAssetPath('notification-icon.png'),
          color: lightTheme.colors.accent,
          defaultChannel: ALERT_CHANNEL_ID,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash.png'),
          imageWidth: 112,
          backgroundColor: lightTheme.colors.background,
          dark: {
            image: getAssetPath('splash-dark.png'),
            backgroundColor: darkTheme.colors.background,
          },
        },
      ],
      ...permissionPlugins,
      ...createWidgetPlugins(settings.APPLICATION_ID, getAssetPath('widget-preview.png')),
      ...createSharingPlugins(settings.APPLICATION_ID),
      ...createGoogleSignInPlugins(settings.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    ],
  }
  return withWidgetResources(
    withCurrentLaunchIntent(withLegacyCameraStorage(withShareExtensionName(config))),
  )
}
