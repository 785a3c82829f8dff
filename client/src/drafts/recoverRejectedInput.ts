import type { ErrorCode } from '@memory-companion/domain/appError'
import type { MemoryEdit } from '@memory-companion/domain/editMemory'
import { MAX_TAG_COUNT } from '@memory-companion/domain/limits'
import { TEXT_FIELDS, type Memory } from '@memory-companion/domain/memory'
import { mergeTags } from '@memory-companion/domain/tags'
import type { Transaction } from '../db/localDatabase'
import { moveReturnedPhotoToDraft, returnPhotoToBatch } from '../photoBatches/returnPhotoToBatch'
import { copyMemoryPhotoToDraft } from '../photos/draftPhotoQueries'
import type { EntityMutation, Rejection } from '../sync/syncedEntity'
import type { Draft } from './draft'
import { selectDraft, upsertDraft } from './draftQueries'

type MemoryMutation = EntityMutation<'memory'>

/**
 * Stores a rejected capture, or the text of a rejected edit, as a draft with the memory's id.
 * Returns true if it stored one, or if the user has since deleted the memory.
 */
export async function recoverRejectedInput(
  tx: Transaction,
  { mutation, code, previousRow, laterMutations, now }: Rejection<Memory, MemoryMutation>,
): Promise<boolean> {
  if (isDeletedBy(laterMutations)) return true

  if (mutation.type === 'memory.recover' && mutation.args.deletedAt) return true

  if (mutation.type === 'memory.create' || mutation.type === 'memory.recover') {
    // Hundreds of rejected photos are one paused batch, not hundreds of drafts.
    const canReturnToBatch = code === 'memory_limit_reached' && laterMutations.length === 0
    if (canReturnToBatch && (await returnPhotoToBatch(tx, mutation.args))) return true

    const { id, createdAt } = mutation.args
    const edits = laterMutations.flatMap(({ type, args }) => (type === 'memory.edit' ? args : []))
    const fields = edits.reduce<Partial<Draft>>(applyEditToDraft, mutation.args)
    await upsertDraft(tx, id, {
      ...fields,
      savedAt: createdAt,
      updatedAt: now,
      rejectionCode: code,
    })
    await copyMemoryPhotoToDraft(tx, id)
    return true
  }
  if (mutation.type !== 'memory.edit') return false
  return recoverRejectedEdit(tx, previousRow, mutation.args, code, now)
}

/** Stores `memory` with `edit` applied as a draft. Returns false if there is no text to preserve. */
export async function recoverRejectedEdit(
  tx: Transaction,
  memory: Memory | null,
  edit: MemoryEdit,
  code: ErrorCode,
  now: string,
): Promise<boolean> {
  const draft = await selectDraft(tx, edit.id)
  const hasTypedText = TEXT_FIELDS.some((field) => edit.changes?.[field])
  if (!draft && !hasTypedText) return false

  const fields = draft
    ? applyEditToDraft(draft, appendToDraftText(draft, edit))
    : applyEditToDraft(getUserInput(memory), edit)
  const rejectionCode = draft?.rejectionCode ?? code
  await upsertDraft(tx, edit.id, { ...fields, updatedAt: now, rejectionCode })
  if (!draft) await copyMemoryPhotoToDraft(tx, edit.id)
  await moveReturnedPhotoToDraft(tx, edit.id, now)
  return true
}

/** Keeps each text of `draft` that the user did not see while editing, and so did not replace. */
function appendToDraftText(draft: Draft, edit: MemoryEdit): MemoryEdit {
  const changes = { ...edit.changes }
  for (const field of TEXT_FIELDS) {
    const draftText = draft[field]
    const newText = changes[field]
    const isUnseen = draftText && draftText !== edit.previous?.[field] && draftText !== newText
    if (isUnseen && newText !== undefined) {
      changes[field] = newText ? `${draftText}\n${newText}` : draftText
    }
  }
  return { ...edit, changes }
}

function isDeletedBy(mutations: MemoryMutation[]): boolean {
  const types = mutations.map(({ type }) => type)
  return types.lastIndexOf('memory.delete') > types.lastIndexOf('memory.restore')
}

function getUserInput(memory: Memory | null): Partial<Draft> {
  if (!memory) return {}
  return { ...memory, kind: memory.isKindAuto ? null : memory.kind, tags: memory.userTags }
}

/** Unlike `editMemory` this never throws, because a draft may be incomplete. */
function applyEditToDraft(draft: Partial<Draft>, edit: MemoryEdit): Partial<Draft> {
  const tags = mergeTags(draft.tags ?? [], edit.addTags ?? [], edit.removeTags)
  const changes = Object.entries(edit.changes ?? {}).filter(([, value]) => value !== undefined)
  return { ...draft, ...Object.fromEntries(changes), tags: tags.slice(0, MAX_TAG_COUNT) }
}
