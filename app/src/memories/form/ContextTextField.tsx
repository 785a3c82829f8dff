import type { TextField as TextFieldName } from '@memory-companion/domain/memory'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getValidationMessage } from '../../locales/getErrorMessage'
import { TextField, type TextFieldProps } from '../../ui/TextField'
import type { MemoryForm } from './useMemoryForm'

interface ContextTextFieldProps extends Omit<TextFieldProps, 'label'> {
  form: MemoryForm
  name: Exclude<TextFieldName, 'text'>
}

export function ContextTextField({ form, name, ...props }: ContextTextFieldProps): ReactElement {
  const { t } = useTranslation()
  return (
    <form.Field name={name}>
      {(field) => (
        <TextField
          {...props}
          label={t(`memoryLabel.field.${name}`)}
          placeholder={t(`capture.placeholder.${name}`)}
          value={field.state.value ?? ''}
          error={getValidationMessage(field.state.meta.errors)}
          onChangeText={field.handleChange}
        />
      )}
    </form.Field>
  )
}
