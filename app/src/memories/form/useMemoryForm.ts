import { memoryFieldsSchema, type MemoryFields } from '@memory-companion/domain/createMemory'
import { useForm } from '@tanstack/react-form'

interface MemoryFormOptions {
  defaultValues: MemoryFields
  onChange: (values: MemoryFields) => void
  /** Called only with valid values. */
  onSubmit: (values: MemoryFields) => void
}

export type MemoryForm = ReturnType<typeof useMemoryForm>

/** The form of the Capture and Edit screens. Its type has twelve parameters, so it is inferred. */
export function useMemoryForm({ defaultValues, onChange, onSubmit }: MemoryFormOptions) {
  return useForm({
    defaultValues,
    validators: { onChange: memoryFieldsSchema },
    listeners: { onChange: ({ formApi }) => onChange(formApi.state.values) },
    onSubmit: ({ value }) => onSubmit(value),
  })
}
