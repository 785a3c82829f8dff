import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { BUTTON_HEIGHT } from '../../ui/Button'
import { useTheme } from '../../ui/theme'

/** The system's button, which supplies its own label and accessibility. */
export function AppleButton({ onPress }: { onPress: () => void }): ReactElement {
  const { isDark } = useTheme()
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={styles.button}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({ button: { width: '100%', height: BUTTON_HEIGHT } })
