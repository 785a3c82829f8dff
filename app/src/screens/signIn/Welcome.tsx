import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import logo from '../../../assets/logo.png'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/theme'
import { WelcomeIllustration } from './WelcomeIllustration'

/** In a shorter window, the illustration would push the headline out of view. */
const ILLUSTRATION_MIN_WINDOW_HEIGHT = 720

/** `reservedHeight` is the height of optional controls that share the window. */
export function Welcome({ reservedHeight }: { reservedHeight: number }): ReactElement {
  const { t } = useTranslation()
  const { height, fontScale } = useWindowDimensions()
  return (
    <View style={styles.welcome}>
      <View style={styles.brand}>
        <Image source={logo} accessibilityLabel="" style={styles.logo} />
        <Text variant="title">{t('common.appName')}</Text>
      </View>
      {(height - reservedHeight) / fontScale >= ILLUSTRATION_MIN_WINDOW_HEIGHT && (
        <WelcomeIllustration />
      )}
      <View style={styles.message}>
        <Text role="heading" variant="display" style={styles.centered}>
          {t('signIn.headline')}
        </Text>
        <Text color="muted" style={styles.centered}>
          {t('signIn.introduction')}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logo: { width: 32, height: 32 },
  message: { maxWidth: 320, width: '100%', gap: spacing.sm },
  centered: { textAlign: 'center' },
})
