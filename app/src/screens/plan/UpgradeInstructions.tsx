import Info from 'lucide-react-native/icons/info'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useUpgradeAvailability } from '../../billing/useUpgradeAvailability'
import { useFeatures } from '../../data/useFeatures'
import { Notice } from '../../ui/Notice'
import { PaidPlanBenefits } from './PaidPlanBenefits'

/** Replaces the offers on a device that has no store. */
export function UpgradeInstructions(): ReactElement {
  const { t } = useTranslation()
  const { billing } = useFeatures()
  const availability = useUpgradeAvailability()
  if (!billing || availability === 'none') {
    return (
      <Notice icon={Info} title={t('plan.notOnSaleTitle')} message={t('plan.notOnSaleMessage')} />
    )
  }
  return (
    <>
      <PaidPlanBenefits limits={billing.paidLimits} />
      <Notice
        icon={Smartphone}
        title={t('plan.phoneAppTitle')}
        message={t('plan.phoneAppMessage')}
      />
    </>
  )
}
