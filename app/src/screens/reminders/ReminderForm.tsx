import { REMINDER_KINDS } from '@memory-companion/domain/reminder'
import { useStore } from '@tanstack/react-form'
import { useMutation } from '@tanstack/react-query'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDueTime } from '../../locales/formatDate'
import { getErrorMessage, getValidationMessage } from '../../locales/getErrorMessage'
import { useNotificationPermission } from '../../reminders/useNotificationPermission'
import { navigateBack } from '../../shell/navigateBack'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { CloseButton } from '../../ui/CloseButton'
import { ErrorText } from '../../ui/ErrorText'
import { FormScreen } from '../../ui/FormScreen'
import { SegmentedControl } from '../../ui/SegmentedControl'
import { StackHeader } from '../../ui/StackHeader'
import { TextField } from '../../ui/TextField'
import { showToast } from '../../ui/toast'
import { UnsavedChangesGuard } from '../../ui/UnsavedChangesGuard'
import { DueTimeFields } from './DueTimeFields'
import { MemoryField } from './MemoryField'
import { RepeatField } from './RepeatField'
import { useReminderForm, type ReminderValues } from './useReminderForm'

interface ReminderFormProps {
  isNew: boolean
  initialValues: ReminderValues
  saveValues: (values: ReminderValues) => Promise<unknown>
}

export function ReminderForm({
  isNew,
  initialValues,
  saveValues,
}: ReminderFormProps): ReactElement {
  const { t } = useTranslation()
  const { requestPermission } = useNotificationPermission()
  const submission = useMutation({
    mutationFn: (values: ReminderValues) => saveValues(values),
    onSuccess(_result, { dueAt }) {
      if (!dueAt || Date.parse(dueAt) <= Date.now()) return showToast(t('reminder.saved'))
      showToast(t('reminder.setFor', { time: formatDueTime(dueAt) }))
      requestPermission()
    },
    meta: { showsErrorInline: true },
  })
  const form = useReminderForm(initialValues, submission.mutate)
  const kind = useStore(form.store, ({ values }) => values.kind)
  const hasDueTime = useStore(form.store, ({ values }) => values.dueAt !== null)
  const hasChanges = useStore(form.store, ({ isDefaultValue }) => !isDefaultValue)

  // In an effect, so that the guard has been disabled by the time the screen closes.
  useEffect(() => {
    if (submission.isSuccess) navigateBack()
  }, [submission.isSuccess])

  return (
    <FormScreen
      header={
        <StackHeader
          title={t(isNew ? `reminder.newTitle.${kind}` : `reminder.editTitle.${kind}`)}
          leading={<CloseButton />}
        />
      }
      footer={
        <>
          <ErrorText message={submission.error && getErrorMessage(submission.error)} />
          <Button
            label={t('common.save')}
            isLoading={submission.isPending || submission.isSuccess}
            onPress={() => void form.handleSubmit()}
          />
        </>
      }
    >
      <form.Field name="kind">
        {(field) => (
          <SegmentedControl
            label={t('reminder.field.kind')}
            options={REMINDER_KINDS.map((value) => ({ value, label: t(`reminder.kind.${value}`) }))}
            selectedValue={field.state.value}
            onSelect={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="title">
        {(field) => (
          <TextField
            label={t('reminder.field.title')}
            placeholder={t('reminder.titlePlaceholder')}
            autoFocus={initialValues.title === ''}
            value={field.state.value}
            error={getValidationMessage(field.state.meta.errors)}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="dueAt">
        {(field) => (
          <DueTimeFields
            value={field.state.value}
            isOptional={kind === 'task'}
            error={getValidationMessage(field.state.meta.errors)}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <Card>
        {hasDueTime && (
          <form.Field name="repeat">
            {(field) => <RepeatField value={field.state.value} onChange={field.handleChange} />}
          </form.Field>
        )}
        <form.Field name="memoryId">
          {(field) => <MemoryField value={field.state.value} onChange={field.handleChange} />}
        </form.Field>
      </Card>
      <UnsavedChangesGuard hasChanges={hasChanges && !submission.isSuccess} />
    </FormScreen>
  )
}
