import FolderPlus from 'lucide-react-native/icons/folder-plus'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCollections, useIsFirstPullPending } from '../../data/libraryQueries'
import { FIELD_ICONS } from '../../memories/fieldIcons'
import { NewCollectionDialog } from '../../memories/NewCollectionDialog'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { IconButton } from '../../ui/IconButton'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { ScreenBody } from '../../ui/ScreenBody'
import { TabHeader } from '../../ui/TabHeader'
import { CollectionGrid } from './CollectionGrid'
import { openCollection } from './openCollection'

export function CollectionsScreen(): ReactElement {
  const { t } = useTranslation()
  const query = useCollections()
  const isFirstPullPending = useIsFirstPullPending()
  const [isCreating, setIsCreating] = useState(false)
  const createProps = { label: t('memoryLabel.newCollection'), onPress: () => setIsCreating(true) }

  function renderCollections(): ReactElement {
    if (query.data?.length) return <CollectionGrid collections={query.data} />
    if (!query.data || isFirstPullPending) return <QueryFallback query={query} />
    return (
      <ScreenBody>
        <EmptyState
          icon={FIELD_ICONS.collection}
          title={t('collections.emptyListTitle')}
          message={t('collections.emptyListMessage')}
        >
          <Button variant="secondary" icon={FolderPlus} {...createProps} />
        </EmptyState>
      </ScreenBody>
    )
  }

  return (
    <Screen hasTabBar avoidsKeyboard={false}>
      <TabHeader title={t('shell.collections')}>
        <IconButton icon={Plus} {...createProps} />
      </TabHeader>
      {renderCollections()}
      {isCreating && (
        <NewCollectionDialog onCreated={openCollection} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  )
}
