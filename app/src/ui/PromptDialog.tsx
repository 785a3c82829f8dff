import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInputProps } from 'react-native'
import type { z } from 'zod'
import { getErrorMessage } from '../locales/getErrorMessage'
import { Button } from './Button'
import { Dialog } from './Dialog'
import { TextField } from './TextField'

interface PromptDialogProps extends Pick<TextInputProps, 'autoCapitalize'> {
  title: string
  label: string
  submitLabel: string
  initialValue?: string
  schema: z.ZodType<string, string>
  onSubmit: (value: string) => Promise<unknown>
  onClose: () => void
}

/** Asks for one line of text. It stays open with an inline error until `onSubmit` succeeds. */
export function PromptDialog({
  title,
  submitLabel,
  initialValue = '',
  schema,
  onSubmit,
  onClose,
  ...fieldProps
}: PromptDialogProps): ReactElement {
  const { t } = useTranslation()
  const [value, setValue] = useState(initialValue)
  const submission = useMutation({
    mutationFn: () => onSubmit(schema.parse(value)),
    onSuccess: onClose,
    meta: { showsErrorInline: true },
  })
  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        {...fieldProps}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={value}
        error={submission.error && getErrorMessage(submission.error)}
        onChangeText={setValue}
        onSubmitEditing={() => submission.mutate()}
      />
      <Button
        label={submitLabel}
        isLoading={submission.isPending}
        onPress={() => submission.mutate()}
      />
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  )
}
