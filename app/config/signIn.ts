import { SIGN_IN_LINK_PATH } from '@memory-companion/domain/auth'
import type { ExpoConfig } from 'expo/config'
import type { PluginList } from './pluginList'

/** Opens the mailed link in the app. Both platforms verify the host over HTTPS only. */
export function createSignInLinkConfig(
  apiUrl: string | undefined,
): Pick<ExpoConfig, 'ios' | 'android'> {
  if (!apiUrl?.startsWith('https://')) return {}
  const { hostname } = new URL(apiUrl)
  return {
    // On iOS, the server's apple-app-site-association file restricts the path.
    ios: { associatedDomains: [`applinks:${hostname}`] },
    android: {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: hostname, path: SIGN_IN_LINK_PATH },
        },
      ],
    },
  }
}

/** Google returns to an iOS app through its reversed client id. Android needs no configuration. */
export function createGoogleSignInPlugins(iosClientId: string | undefined): PluginList {
  if (!iosClientId) return []
  const iosUrlScheme = iosClientId.split('.').reverse().join('.')
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]]
}
