import type { ErrorCode } from '@memory-companion/domain/appError'
import type { MemoryFields, NewMemory } from '@memory-companion/domain/createMemory'

export type DraftFields = MemoryFields & Pick<NewMemory, 'tags' | 'replacesId'>

export interface Draft extends DraftFields {
  id: string
  hasPhoto: boolean
  photoHash?: string | null
  takenAt: string | null
  /** When the user first saved the rejected capture. It becomes the memory's `createdAt`. */
  savedAt: string | null
  updatedAt: string
  /** Why the capture or edit was rejected. Null if the user has not saved the draft yet. */
  rejectionCode: ErrorCode | null
}
