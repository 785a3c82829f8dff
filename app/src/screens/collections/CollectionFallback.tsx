import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCollections, useIsFirstPullPending } from '../../data/libraryQueries'
import { FIELD_ICONS } from '../../memories/fieldIcons'
import { EmptyState } from '../../ui/EmptyState'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { StackHeader } from '../../ui/StackHeader'

/** The screen of a collection that is loading, failed to load or does not exist. */
export function CollectionFallback(): ReactElement {
  const { t } = useTranslation()
  const query = useCollections()
  const isFirstPullPending = useIsFirstPullPending()
  return (
    <Screen avoidsKeyboard={false}>
      <StackHeader title={t('memoryLabel.field.collection')} />
      {!query.data || isFirstPullPending ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon={FIELD_ICONS.collection}
          title={t('collections.missingTitle')}
          message={t('collections.missingMessage')}
        />
      )}
    </Screen>
  )
}
