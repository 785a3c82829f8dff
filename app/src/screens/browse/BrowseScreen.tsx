import { router } from 'expo-router'
import GalleryVertical from 'lucide-react-native/icons/gallery-vertical'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useIsFirstPullPending } from '../../data/libraryQueries'
import { useMemoryPages } from '../../data/useMemoryPages'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { StackHeader } from '../../ui/StackHeader'
import { PhotoFeed } from './PhotoFeed'

export function BrowseScreen(): ReactElement {
  const { t } = useTranslation()
  const pages = useMemoryPages({ hasPhoto: true })
  const isFirstPullPending = useIsFirstPullPending()

  if (pages.memories?.length) {
    return <PhotoFeed memories={pages.memories} onEndReached={pages.loadNextPage} />
  }
  return (
    <Screen>
      <StackHeader title={t('browse.title')} />
      {pages.memories && !isFirstPullPending ? (
        <EmptyState
          icon={GalleryVertical}
          title={t('browse.emptyTitle')}
          message={t('browse.emptyMessage')}
        >
          <Button
            icon={Plus}
            label={t('shell.capture')}
            onPress={() => router.navigate('/capture')}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={pages} />
      )}
    </Screen>
  )
}
