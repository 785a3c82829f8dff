import { APP_SCHEME } from '../shell/appScheme'

/** True for the URL with which expo-sharing opens the app after a share. */
export function isShareUrl(url: string): boolean {
  return url.startsWith(`${APP_SCHEME}://expo-sharing`)
}
