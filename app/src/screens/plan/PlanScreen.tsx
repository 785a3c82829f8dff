import { AppError } from '@memory-companion/domain/appError'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStorefront } from '../../billing/StorefrontProvider'
import { useLibrary } from '../../data/contexts'
import { useAccount, useIsOnline } from '../../data/libraryQueries'
import { ErrorState } from '../../ui/ErrorState'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { ScreenBody } from '../../ui/ScreenBody'
import { StackHeader } from '../../ui/StackHeader'
import { CurrentPlan } from './CurrentPlan'
import { StorefrontContent } from './StorefrontContent'
import { UpgradeInstructions } from './UpgradeInstructions'

export function PlanScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen avoidsKeyboard={false}>
      <StackHeader title={t('plan.title')} />
      <PlanContent />
    </Screen>
  )
}

function PlanContent(): ReactElement {
  const { sync } = useLibrary()
  const query = useAccount()
  const isOnline = useIsOnline()
  const storefront = useStorefront()
  const account = query.data

  // The account is null until the first pull.
  if (account === null && !isOnline) {
    return (
      <ErrorState error={new AppError('network_unavailable')} onRetry={() => void sync.syncNow()} />
    )
  }
  if (!account) return <QueryFallback query={query} />
  // The key discards the result of a checkout when the plan changes.
  if (storefront)
    return <StorefrontContent key={account.plan} account={account} storefront={storefront} />
  return (
    <ScreenBody>
      <CurrentPlan account={account} />
      {account.plan === 'free' && <UpgradeInstructions />}
    </ScreenBody>
  )
}
