import { memoryFieldsSchema, type MemoryFields } from '@memory-companion/domain/createMemory'
import type { MemoryEdit } from '@memory-companion/domain/editMemory'
import { TEXT_FIELDS, type Memory } from '@memory-companion/domain/memory'
import { getFormValues } from '../../memories/form/getFormValues'

const FIELD_NAMES = memoryFieldsSchema.keyof().options

/**
 * Returns the edit from `original` to `values`, or null if they are equal. It has only the changed
 * fields, so that it keeps what another device has changed in the others.
 */
export function buildMemoryEdit(original: Memory, values: MemoryFields): MemoryEdit | null {
  const originalValues = getFormValues(original)
  const changedNames = FIELD_NAMES.filter(
    (name) => (values[name] ?? '') !== (originalValues[name] ?? ''),
  )
  if (changedNames.length === 0) return null

  const changedTextNames = TEXT_FIELDS.filter((name) => changedNames.includes(name))
  return {
    id: original.id,
    changes: Object.fromEntries(changedNames.map((name) => [name, values[name]])),
    previous: Object.fromEntries(changedTextNames.map((name) => [name, original[name]])),
  }
}
