import type { BillingFeature } from '@memory-companion/domain/features'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, StyleSheet, View } from 'react-native'
import { Text } from '../../ui/Text'
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'

export function LegalLinks({ billing }: { billing: BillingFeature }): ReactElement {
  const { t } = useTranslation()
  const { mutate: openUrl } = useMutation({ mutationFn: (url: string) => Linking.openURL(url) })
  const links = [
    { label: t('plan.terms'), url: billing.termsUrl },
    { label: t('plan.privacyPolicy'), url: billing.privacyPolicyUrl },
  ]
  return (
    <View style={styles.links}>
      {links.map(({ label, url }) => (
        <Touchable key={label} role="link" style={styles.link} onPress={() => openUrl(url)}>
          <Text variant="caption" color="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
