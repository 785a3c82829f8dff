import FolderPlus from 'lucide-react-native/icons/folder-plus'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCollections } from '../data/libraryQueries'
import { ListRow } from '../ui/ListRow'
import { OptionSheet } from '../ui/OptionSheet'
import { FIELD_ICONS } from './fieldIcons'
import { NewCollectionDialog } from './NewCollectionDialog'

interface CollectionSheetProps {
  selectedValue: string | null
  /** The label of the option that selects null. */
  nullLabel: string
  /** Adds a row that creates a collection and selects it. */
  canCreate?: boolean
  onSelect: (collectionId: string | null) => void
  onClose: () => void
}

export function CollectionSheet({
  nullLabel,
  canCreate = false,
  ...sheetProps
}: CollectionSheetProps): ReactElement {
  const { t } = useTranslation()
  const { data: collections = [] } = useCollections()
  const [isCreating, setIsCreating] = useState(false)

  if (isCreating) {
    return <NewCollectionDialog onCreated={sheetProps.onSelect} onClose={sheetProps.onClose} />
  }

  const collectionOptions = collections.map(({ id, name }) => ({
    value: id,
    label: name,
    icon: FIELD_ICONS.collection,
  }))
  return (
    <OptionSheet
      title={t('memoryLabel.field.collection')}
      options={[{ value: null, label: nullLabel, icon: LayoutGrid }, ...collectionOptions]}
      {...sheetProps}
    >
      {canCreate && (
        <ListRow
          icon={FolderPlus}
          label={t('memoryLabel.newCollection')}
          onPress={() => setIsCreating(true)}
        />
      )}
    </OptionSheet>
  )
}
