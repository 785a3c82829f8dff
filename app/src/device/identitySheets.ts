import type { IdentityCredential } from '@memory-companion/client/session/identitySignIn'
import type { Features } from '@memory-companion/domain/features'
import type { IdentityProviderName } from '@memory-companion/domain/identitySignIn'
import { GoogleSignin } from '@react-native-google-signin/google-signin'
import * as AppleAuthentication from 'expo-apple-authentication'
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'

export interface IdentitySheet {
  provider: IdentityProviderName
  /** Opens the platform's sheet. Resolves to null if the user cancels. */
  requestCredential(): Promise<IdentityCredential | null>
}

/** Returns the sheets that both the server and this device support. */
export async function listIdentitySheets({
  appleSignIn,
  googleSignIn,
}: Features): Promise<IdentitySheet[]> {
  const sheets: IdentitySheet[] = []
  if (appleSignIn && (await AppleAuthentication.isAvailableAsync())) {
    sheets.push({ provider: 'apple', requestCredential: requestAppleCredential })
  }
  if (googleSignIn && (await isGoogleAvailable())) {
    const { webClientId } = googleSignIn
    sheets.push({
      provider: 'google',
      requestCredential: () => requestGoogleCredential(webClientId),
    })
  }
  return sheets
}

async function requestAppleCredential(): Promise<IdentityCredential | null> {
  const nonce = randomUUID()
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      // Apple copies this value into the token unchanged.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    })
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential has no identityToken or authorizationCode')
    }
    return { provider: 'apple', identityToken, authorizationCode, nonce }
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null
    throw error
  }
}

async function isGoogleAvailable(): Promise<boolean> {
  // Without the client id the build has no URL scheme for Google, and the native SDK throws.
  if (Platform.OS === 'ios') return Boolean(getGoogleIosClientId())
  return GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(() => false)
}

async function requestGoogleCredential(webClientId: string): Promise<IdentityCredential | null> {
  GoogleSignin.configure({ webClientId, iosClientId: getGoogleIosClientId() })
  const response = await GoogleSignin.signIn()
  if (response.type === 'cancelled') return null
  const { idToken } = response.data
  if (!idToken) throw new Error('The Google credential has no idToken')

  // The server accepts a token once, so the next sign-in must not receive a cached one.
  // A failure here does not affect this sign-in.
  await Promise.allSettled([GoogleSignin.clearCachedAccessToken(idToken), GoogleSignin.signOut()])
  return { provider: 'google', identityToken: idToken }
}

function getGoogleIosClientId(): string | undefined {
  const clientId: unknown = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
  return typeof clientId === 'string' ? clientId : undefined
}
