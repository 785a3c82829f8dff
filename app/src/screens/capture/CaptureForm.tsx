import type { MemoryFields } from '@memory-companion/domain/createMemory'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, type TextInput } from 'react-native'
import { useLibrary } from '../../data/contexts'
import { refetchDraftList } from '../../data/draftListQuery'
import { refetchMemoryPages } from '../../data/useMemoryPages'
import { usePhotoTransfer } from '../../incoming/usePhotoTransfer'
import { getErrorMessage } from '../../locales/getErrorMessage'
import { MainTextField } from '../../memories/form/MainTextField'
import { OptionalFields } from '../../memories/form/OptionalFields'
import { PlaceField } from '../../memories/form/PlaceField'
import { SubmitButton } from '../../memories/form/SubmitButton'
import { useMemoryForm } from '../../memories/form/useMemoryForm'
import { Chip } from '../../ui/Chip'
import { CloseButton } from '../../ui/CloseButton'
import { ErrorText } from '../../ui/ErrorText'
import { FormScreen } from '../../ui/FormScreen'
import { SegmentedControl } from '../../ui/SegmentedControl'
import { StackHeader } from '../../ui/StackHeader'
import { Text } from '../../ui/Text'
import { showToast } from '../../ui/toast'
import { CaptureNotices } from './CaptureNotices'
import { CaptureReminders } from './CaptureReminders'
import { DiscardDraftChip } from './DiscardDraftChip'
import type { InitialCapture } from './loadInitialCapture'
import { PhotoPreview } from './PhotoPreview'
import { SourceSheet } from './SourceSheet'
import { UpgradePrompt } from './UpgradePrompt'
import { useCaptureDraft } from './useCaptureDraft'
import { useSourceOptions, type CaptureSource } from './useSourceOptions'

interface CaptureFormProps {
  initialCapture: InitialCapture
  onDiscarded: () => void
}

export function CaptureForm({ initialCapture, onDiscarded }: CaptureFormProps): ReactElement {
  const { t } = useTranslation()
  const { memories, sync } = useLibrary()
  const queryClient = useQueryClient()
  const { draftId, replacesId, rejectionCode } = initialCapture
  const draft = useCaptureDraft(initialCapture)
  const sourceOptions = useSourceOptions()
  const textInputRef = useRef<TextInput>(null)
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false)
  const hasPhoto = draft.photo !== null

  // The memory takes the draft's id, so a repeated submission creates no second memory.
  const submission = useMutation({
    mutationFn: (values: MemoryFields) =>
      memories.saveMemory({ ...values, id: draftId, replacesId }),
    async onSuccess({ status }) {
      if (status !== 'saved') return
      await Promise.all([refetchDraftList(queryClient), refetchMemoryPages(queryClient)])
      router.dismissTo('/')
      showToast(t(sync.getStatus().isOnline ? 'capture.saved' : 'capture.savedOffline'))
    },
    meta: { showsErrorInline: true },
  })

  const form = useMemoryForm({
    defaultValues: initialCapture.values,
    onChange(values) {
      if (submission.isError) submission.reset()
      draft.storeValues(values)
    },
    onSubmit: submission.mutate,
  })

  usePhotoTransfer({
    isEnabled: !hasPhoto && !draft.isPickingPhoto && !submission.isPending,
    onPhoto: (photo) => draft.attachPhoto(photo, form.state.values),
  })

  function selectSource(source: CaptureSource): void {
    if (submission.isError) submission.reset()
    if (source === 'text') textInputRef.current?.focus()
    else draft.choosePhoto(source, form.state.values)
  }

  return (
    <FormScreen
      header={
        <StackHeader title={t('capture.title')} leading={<CloseButton />}>
          {draft.isStored && (
            <Text variant="footnote" color="muted" style={styles.draftStatus}>
              {t('capture.draftSaved')}
            </Text>
          )}
        </StackHeader>
      }
      footer={
        <SubmitButton
          form={form}
          label={t('capture.save')}
          error={submission.error ?? draft.storageError}
          isLoading={submission.isPending || draft.isPickingPhoto}
        />
      }
    >
      <CaptureNotices rejectionCode={rejectionCode} replacesId={replacesId} />
      <SegmentedControl
        label={t('capture.source')}
        options={sourceOptions}
        selectedValue={hasPhoto ? draft.photoSource : 'text'}
        onSelect={selectSource}
      />
      <ErrorText message={draft.photoError && getErrorMessage(draft.photoError)} />
      {draft.photo && (
        <PhotoPreview uri={draft.photo.uri} onPress={() => setIsSourceSheetOpen(true)} />
      )}
      <MainTextField ref={textInputRef} form={form} hasPhoto={hasPhoto} autoFocus />
      <CaptureReminders form={form} draftId={draftId} />
      <PlaceField form={form} photoPosition={draft.photo?.position} />
      <OptionalFields form={form}>
        {!hasPhoto && (
          <Chip
            icon={ImagePlus}
            label={t('capture.addPhoto')}
            onPress={() => setIsSourceSheetOpen(true)}
          />
        )}
        {draft.isStored && (
          <DiscardDraftChip
            deleteDraft={draft.deleteDraft}
            disabled={draft.isPickingPhoto}
            onDiscarded={onDiscarded}
          />
        )}
      </OptionalFields>
      {isSourceSheetOpen && (
        <SourceSheet
          hasPhoto={hasPhoto}
          onSelect={selectSource}
          onRemovePhoto={draft.removePhoto}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
      {submission.data?.status === 'limitReached' && <UpgradePrompt onClose={submission.reset} />}
    </FormScreen>
  )
}

const styles = StyleSheet.create({ draftStatus: { textAlign: 'right' } })
