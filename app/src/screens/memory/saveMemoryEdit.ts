import { hasErrorCode } from '@memory-companion/client/api/apiErrors'
import type { Library } from '@memory-companion/client/library'
import type { MemoryFields } from '@memory-companion/domain/createMemory'
import type { Memory } from '@memory-companion/domain/memory'
import { buildMemoryEdit } from './buildMemoryEdit'

/** Saves the form's values. The library keeps them as a draft if the memory has been deleted. */
export async function saveMemoryEdit(
  { memories }: Library,
  original: Memory,
  values: MemoryFields,
): Promise<'saved' | 'keptAsDraft'> {
  const edit = buildMemoryEdit(original, values)
  try {
    if (edit) await memories.editMemory(edit)
    return 'saved'
  } catch (error) {
    if (!hasErrorCode(error, 'memory_deleted')) throw error
    return 'keptAsDraft'
  }
}
