import type { PhotoBatch } from '@memory-companion/client/photoBatches/photoBatch'
import type { MemoryFields } from '@memory-companion/domain/createMemory'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { createCoalescingWriter } from '../../memories/form/createCoalescingWriter'
import { getFormValues } from '../../memories/form/getFormValues'
import { MainTextField } from '../../memories/form/MainTextField'
import { OptionalFields } from '../../memories/form/OptionalFields'
import { PlaceField } from '../../memories/form/PlaceField'
import { SubmitButton } from '../../memories/form/SubmitButton'
import { useMemoryForm } from '../../memories/form/useMemoryForm'
import { useBatchClosing } from '../../photoBatches/useBatchClosing'
import { Chip } from '../../ui/Chip'
import { CloseButton } from '../../ui/CloseButton'
import { FormScreen } from '../../ui/FormScreen'
import { StackHeader } from '../../ui/StackHeader'
import { BatchPreview } from './BatchPreview'

/** The context that all photos of a batch share. */
export function BatchForm({ batch }: { batch: PhotoBatch }): ReactElement {
  const { t } = useTranslation()
  const { photoBatches } = useLibrary()
  const { requestClose, dialog } = useBatchClosing(batch)
  const [defaultValues] = useState(() => getFormValues(batch.fields))
  const [writer] = useState(() =>
    createCoalescingWriter((values: MemoryFields) => photoBatches.saveBatchDraft(batch.id, values)),
  )
  const storage = useMutation({
    mutationFn: (values: MemoryFields) => writer.writeValue(values),
    meta: { showsErrorInline: true },
  })
  const submission = useMutation({
    mutationFn: (values: MemoryFields) => photoBatches.startBatch(batch.id, values),
    onSuccess: () => router.dismissTo('/'),
    meta: { showsErrorInline: true },
  })
  const form = useMemoryForm({
    defaultValues,
    onChange: storage.mutate,
    onSubmit: submission.mutate,
  })

  return (
    <FormScreen
      header={
        <StackHeader
          title={t('photoBatch.photoCount', { count: batch.totalCount })}
          leading={<CloseButton />}
        />
      }
      footer={
        <SubmitButton
          form={form}
          label={t('photoBatch.save', { count: batch.totalCount })}
          error={submission.error ?? storage.error}
          isLoading={submission.isPending}
        />
      }
    >
      <BatchPreview batch={batch} />
      <MainTextField form={form} hasPhoto />
      <PlaceField form={form} />
      <OptionalFields form={form}>
        <Chip
          variant="plain"
          icon={Trash}
          label={t('photoBatch.discard.label')}
          onPress={requestClose}
        />
      </OptionalFields>
      {dialog}
    </FormScreen>
  )
}
