import type { Memory } from '@memory-companion/domain/memory'
import type { UseQueryResult } from '@tanstack/react-query'
import { router } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useIsFirstPullPending } from '../../data/libraryQueries'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { StackHeader } from '../../ui/StackHeader'

/** The screen for a memory that is loading, failed to load or does not exist. */
export function MemoryFallback({ query }: { query: UseQueryResult<Memory | null> }): ReactElement {
  const { t } = useTranslation()
  const isFirstPullPending = useIsFirstPullPending()
  return (
    <Screen>
      <StackHeader title={t('memory.title')} />
      {query.data === null && !isFirstPullPending ? (
        <EmptyState
          icon={SearchX}
          title={t('memory.missingTitle')}
          message={t('memory.missingMessage')}
        >
          <Button label={t('shell.goHome')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  )
}
