import { collectionNameSchema } from '@memory-companion/domain/collection'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../data/contexts'
import { PromptDialog } from '../ui/PromptDialog'

interface NewCollectionDialogProps {
  onCreated: (collectionId: string) => void
  onClose: () => void
}

export function NewCollectionDialog({
  onCreated,
  onClose,
}: NewCollectionDialogProps): ReactElement {
  const { t } = useTranslation()
  const { collections } = useLibrary()
  return (
    <PromptDialog
      title={t('memoryLabel.newCollection')}
      label={t('memoryLabel.collectionName')}
      submitLabel={t('memoryLabel.createCollection')}
      schema={collectionNameSchema}
      onSubmit={async (name) => onCreated(await collections.createCollection(name))}
      onClose={onClose}
    />
  )
}
