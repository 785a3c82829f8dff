import type { PlanLimits } from '@memory-companion/domain/account'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/theme'

export function PaidPlanBenefits({ limits }: { limits: PlanLimits }): ReactElement {
  const { t } = useTranslation()
  const { maxMemories, maxQuestionsPerDay } = limits
  const benefits = [
    maxMemories === null
      ? t('plan.benefit.unlimitedMemories')
      : t('plan.benefit.memories', { limit: maxMemories }),
    maxQuestionsPerDay === null
      ? t('plan.benefit.unlimitedQuestions')
      : t('plan.benefit.questions', { limit: maxQuestionsPerDay }),
    t('plan.benefit.retention'),
  ]
  return (
    <View style={styles.benefits}>
      <Text role="heading" variant="quote">
        {t('plan.offerTitle')}
      </Text>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon icon={Check} color="accent" />
          <Text style={styles.text}>{benefit}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.sm, marginTop: spacing.md, marginBottom: spacing.xs },
  benefit: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
})
