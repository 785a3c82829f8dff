import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/theme'

/** Replaces the welcome on the Sign-in screen for a visitor of the deletion page. */
export function DeletionIntroduction(): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="quote">
        {t('accountDeletion.introductionTitle')}
      </Text>
      <Text>{t('accountDeletion.introduction')}</Text>
      <Text color="muted">{t('accountDeletion.dataMessage')}</Text>
      <Text color="muted">{t('accountDeletion.billingMessage')}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingTop: spacing.lg },
})
