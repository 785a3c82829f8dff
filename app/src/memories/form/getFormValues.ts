import type { MemoryFields } from '@memory-companion/domain/createMemory'
import type { Memory } from '@memory-companion/domain/memory'

/** Returns exactly the editable fields of a memory or a draft, with null for the unset ones. */
export function getFormValues(
  source: MemoryFields & Partial<Pick<Memory, 'isKindAuto'>>,
): MemoryFields {
  return {
    text: source.text ?? null,
    note: source.note ?? null,
    placeName: source.placeName ?? null,
    personName: source.personName ?? null,
    detail: source.detail ?? null,
    lat: source.lat ?? null,
    lng: source.lng ?? null,
    kind: source.isKindAuto ? null : (source.kind ?? null),
    collectionId: source.collectionId ?? null,
    keepFromAi: source.keepFromAi ?? false,
  }
}
