import type { Draft } from '@memory-companion/client/drafts/draft'
import type { Library } from '@memory-companion/client/library'
import type { ErrorCode } from '@memory-companion/domain/appError'
import type { MemoryFields } from '@memory-companion/domain/createMemory'
import { router } from 'expo-router'
import { recoverPickerResult } from '../../incoming/recoverPickerResult'
import { getFormValues } from '../../memories/form/getFormValues'
import { getPhotoBatchHref } from '../../photoBatches/getPhotoBatchHref'
import { loadDraftPhoto, type DraftPhoto } from './loadDraftPhoto'

export type CaptureRouteParams = {
  /** The draft to continue. Default: the latest one that the user has not tried to save. */
  draftId?: string
  /** The memory that the new one supersedes ("Moved it"). */
  replacesId?: string
}

export interface InitialCapture {
  draftId: string
  values: MemoryFields
  photo: DraftPhoto | null
  replacesId: string | null
  rejectionCode: ErrorCode | null
  isRestored: boolean
}

/** Restores the draft that `params` select, or starts a capture that is not stored yet. */
export async function loadInitialCapture(
  library: Library,
  params: CaptureRouteParams,
): Promise<InitialCapture> {
  const drafts = await library.drafts.listDrafts()
  const draft = drafts.find((candidate) => isRequestedDraft(candidate, params))
  if (!draft) return createInitialCapture(library, params.replacesId)

  // A draft is stored just before the picker opens, so a pending photo belongs to the latest one.
  const recovered = draft === drafts[0] ? await recoverPickerResult(library, draft.id) : {}
  if (recovered.batchId) router.replace(getPhotoBatchHref(recovered.batchId))
  return {
    draftId: draft.id,
    values: getFormValues(draft),
    photo: await loadDraftPhoto(library, draft.id, recovered.photo ?? null),
    replacesId: draft.replacesId ?? null,
    rejectionCode: draft.rejectionCode,
    isRestored: true,
  }
}

function isRequestedDraft(draft: Draft, { draftId, replacesId }: CaptureRouteParams): boolean {
  if (draftId) return draft.id === draftId
  if (replacesId) return draft.replacesId === replacesId
  return !draft.replacesId && !draft.rejectionCode
}

async function createInitialCapture(
  library: Library,
  replacesId: string | undefined,
): Promise<InitialCapture> {
  const replacedMemory = replacesId ? await library.memories.getMemory(replacesId) : null
  const { text, kind, collectionId, keepFromAi } = getFormValues(replacedMemory ?? {})
  return {
    draftId: library.drafts.generateDraftId(),
    values: getFormValues({ text, kind, collectionId, keepFromAi }),
    photo: null,
    replacesId: replacedMemory?.id ?? null,
    rejectionCode: null,
    isRestored: false,
  }
}
