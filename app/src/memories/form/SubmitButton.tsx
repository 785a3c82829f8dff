import { useStore } from '@tanstack/react-form'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorMessage } from '../../locales/getErrorMessage'
import { Button } from '../../ui/Button'
import { ErrorText } from '../../ui/ErrorText'
import type { MemoryForm } from './useMemoryForm'

interface SubmitButtonProps {
  form: MemoryForm
  label: string
  error: Error | null
  isLoading: boolean
}

/** Submits the form, and shows why that fails: an invalid field may be scrolled out of view. */
export function SubmitButton({ form, error, ...buttonProps }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation()
  const isBlocked = useStore(form.store, (state) => !state.isValid && state.submissionAttempts > 0)
  return (
    <>
      <ErrorText message={isBlocked ? t('capture.invalidForm') : error && getErrorMessage(error)} />
      <Button {...buttonProps} onPress={() => void form.handleSubmit()} />
    </>
  )
}
