import type { CollectionSummary } from '@memory-companion/client/library'
import { useMutation } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { useCollections } from '../../data/libraryQueries'
import { useMemoryPages } from '../../data/useMemoryPages'
import { FIELD_ICONS } from '../../memories/fieldIcons'
import { MemoryGrid } from '../../memories/MemoryGrid'
import { navigateBack } from '../../shell/navigateBack'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { ScreenFooter } from '../../ui/ScreenFooter'
import { StackHeader } from '../../ui/StackHeader'
import { showToast } from '../../ui/toast'
import { CollectionActions } from './CollectionActions'
import { CollectionFallback } from './CollectionFallback'

export function CollectionScreen(): ReactElement {
  const { t } = useTranslation()
  const { id: collectionId } = useLocalSearchParams<{ id: string }>()
  const { collections } = useLibrary()
  const pages = useMemoryPages({ collectionId })
  const deletion = useMutation({
    mutationFn: ({ id }: CollectionSummary) => collections.deleteCollection(id),
    onSuccess() {
      navigateBack()
      showToast(t('collections.deleted'))
    },
  })
  // The deleted collection stays visible while the screen closes.
  const collection =
    useCollections().data?.find(({ id }) => id === collectionId) ?? deletion.variables
  if (!collection) return <CollectionFallback />

  return (
    <Screen avoidsKeyboard={false}>
      <StackHeader isFullWidth title={collection.name}>
        <CollectionActions collection={collection} onDelete={() => deletion.mutate(collection)} />
      </StackHeader>
      <MemoryGrid
        memories={pages.memories ?? []}
        empty={
          pages.memories ? (
            <EmptyState
              icon={FIELD_ICONS.collection}
              title={t('collections.emptyTitle')}
              message={t('collections.emptyMessage')}
            />
          ) : (
            <QueryFallback query={pages} />
          )
        }
        onEndReached={pages.loadNextPage}
      />
      <ScreenFooter>
        <Button
          variant="secondary"
          icon={Plus}
          label={t('collections.addMemories')}
          onPress={() => router.navigate(`/collection/${collectionId}/add`)}
        />
      </ScreenFooter>
    </Screen>
  )
}
