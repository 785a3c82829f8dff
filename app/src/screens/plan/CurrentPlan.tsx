import type { Account } from '@memory-companion/domain/account'
import Archive from 'lucide-react-native/icons/archive'
import CreditCard from 'lucide-react-native/icons/credit-card'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStorefront } from '../../billing/StorefrontProvider'
import { useQuestionsToday } from '../../data/useQuestionsToday'
import { Card } from '../../ui/Card'
import { Notice } from '../../ui/Notice'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/theme'
import { getPlanStatus } from './getPlanStatus'
import { UsageMeter } from './UsageMeter'
import { useMemoryCount } from './useMemoryCount'

/** The plan's name, status and usage, followed by any notice about it. */
export function CurrentPlan({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation()
  const memoryCount = useMemoryCount() ?? 0
  const questionsToday = useQuestionsToday()
  const deviceStore = useStorefront()?.purchases.store
  const { plan, limits, subscription } = account
  const status = getPlanStatus(account)
  const hasPaymentFailed =
    subscription?.status === 'gracePeriod' || subscription?.status === 'billingRetry'
  const isOverLimit = limits.maxMemories !== null && memoryCount > limits.maxMemories

  return (
    <>
      <Card>
        <View style={styles.summary}>
          <View>
            <Text role="heading" variant="quote">
              {t(`plan.name.${plan}`)}
            </Text>
            {status !== undefined && (
              <Text variant="caption" color="muted">
                {status}
              </Text>
            )}
          </View>
          <UsageMeter
            label={t('plan.memories')}
            usedCount={memoryCount}
            limit={limits.maxMemories}
          />
          <UsageMeter
            label={t('plan.questions')}
            usedCount={questionsToday}
            limit={limits.maxQuestionsPerDay}
          />
        </View>
      </Card>
      {hasPaymentFailed && (
        <Notice
          variant="warning"
          icon={CreditCard}
          title={t('plan.paymentFailedTitle')}
          message={t(`plan.paymentFailedMessage.${subscription.store}`)}
        />
      )}
      {isOverLimit && (
        <Notice
          icon={Archive}
          title={t('plan.overLimitTitle')}
          message={t('plan.overLimitMessage')}
        />
      )}
      {subscription && subscription.store !== deviceStore && (
        <Text variant="caption" color="muted">
          {t(`plan.managedElsewhere.${subscription.store}`)}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({ summary: { gap: spacing.md, paddingVertical: spacing.lg } })
