import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMemoryPages } from '../../data/useMemoryPages'
import { KIND_ICONS } from '../../memories/kindIcons'
import { useCollectionName } from '../../memories/useCollectionName'
import { navigateBack } from '../../shell/navigateBack'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { ScreenFooter } from '../../ui/ScreenFooter'
import { StackHeader } from '../../ui/StackHeader'
import { columnStyle } from '../../ui/theme'
import { VirtualList } from '../../ui/VirtualList'
import { CollectionFallback } from './CollectionFallback'
import { MembershipRow } from './MembershipRow'

/** Lists every memory with a checkbox that moves it into or out of one collection. */
export function AddMemoriesScreen(): ReactElement {
  const { t } = useTranslation()
  const { id: collectionId } = useLocalSearchParams<{ id: string }>()
  const collectionName = useCollectionName(collectionId)
  const pages = useMemoryPages({})
  if (collectionName === null) return <CollectionFallback />

  return (
    <Screen avoidsKeyboard={false}>
      <StackHeader title={t('collections.addTo', { name: collectionName })} />
      <VirtualList
        data={pages.memories}
        keyExtractor={(memory) => memory.id}
        renderItem={({ item }) => <MembershipRow memory={item} collectionId={collectionId} />}
        ListEmptyComponent={
          pages.memories ? (
            <EmptyState
              icon={KIND_ICONS.storedItem}
              title={t('home.emptyTitle')}
              message={t('home.emptyMessage')}
            />
          ) : (
            <QueryFallback query={pages} />
          )
        }
        contentContainerStyle={columnStyle}
        onEndReached={pages.loadNextPage}
        onEndReachedThreshold={2}
      />
      <ScreenFooter>
        <Button label={t('common.done')} onPress={navigateBack} />
      </ScreenFooter>
    </Screen>
  )
}
