import { memoryFieldsSchema, type MemoryFields } from '@memory-companion/domain/createMemory'
import { useForm } from '@tanstack/react-form'

interface MemoryFormOptions {
  defaultValues: MemoryFields
  onChange: (values: MemoryFields) => void
  /** Called only with valid values. */
  onSubmit: (values: MemoryFields) => void
}

export type MemoryForm = ReturnType<typeof useMemoryForm>

/** The form of the Capture and Edit screens. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- It has 12 inferred type parameters.
export function useMemoryForm({ defaultValues, onChange, onSubmit }: MemoryFormOptions) {
  return useForm({
    defaultValues,
    validators: { onChange: memoryFieldsSchema },
    listeners: { onChange: ({ formApi }) => onChange(formApi.state.values) },
    onSubmit: ({ value }) => onSubmit(value),
  })
}
