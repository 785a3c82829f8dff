import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Flower from 'lucide-react-native/icons/flower'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useUpgradeAvailability } from '../../billing/useUpgradeAvailability'
import { useAccount } from '../../data/libraryQueries'
import { CardSection } from '../../ui/CardSection'
import { Icon } from '../../ui/Icon'
import { ListRow } from '../../ui/ListRow'
import { Text } from '../../ui/Text'
import { getPlanStatus } from './getPlanStatus'
import { useMemoryCount } from './useMemoryCount'

/** The Settings section that leads to the plan screen. */
export function PlanSection(): ReactElement | null {
  const { t } = useTranslation()
  const account = useAccount().data
  const usedCount = useMemoryCount() ?? 0
  const canUpgrade = useUpgradeAvailability() === 'thisDevice'
  if (!account) return null

  const limit = account.limits.maxMemories
  const usage = limit === null ? undefined : t('plan.memoryUsage', { usedCount, limit })
  return (
    <CardSection title={t('plan.title')}>
      <ListRow
        icon={Flower}
        label={t(`plan.name.${account.plan}`)}
        description={getPlanStatus(account) ?? usage}
        trailing={
          canUpgrade && !account.subscription ? (
            <Text variant="section" color="accent">
              {t('plan.upgrade')}
            </Text>
          ) : (
            <Icon icon={ChevronRight} color="muted" />
          )
        }
        onPress={() => router.navigate('/plan')}
      />
    </CardSection>
  )
}
