import { Platform, Pressable } from 'react-native'

export const AppleAuthenticationScope = { EMAIL: 1 }
export const AppleAuthenticationButtonType = { CONTINUE: 1 }
export const AppleAuthenticationButtonStyle = { WHITE: 0, BLACK: 2 }

export const signInAsync = jest.fn()

export async function isAvailableAsync() {
  return Platform.OS === 'ios'
}

export function AppleAuthenticationButton({ onPress }: { onPress: () => void }) {
  return <Pressable role="button" aria-label="Continue with Apple" onPress={onPress} />
}
