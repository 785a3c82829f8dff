import type { Transaction } from '../db/localDatabase'
import type { CoreContext } from '../libraryContext'
import { enqueueMutation } from '../sync/outbox'

/** Deletes the reminders of each of `captureIds` that is no longer a memory or a draft. */
export async function deleteOrphanedReminders(
  tx: Transaction,
  context: CoreContext,
  captureIds: string[],
): Promise<void> {
  const reminders = await tx.queryRows<{ id: string }>(
    `SELECT id FROM reminders
     WHERE memory_id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM memories WHERE memories.id = memory_id)
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE drafts.id = memory_id)`,
    [JSON.stringify(captureIds)],
  )
  for (const { id } of reminders) await enqueueMutation(tx, context, 'reminder.delete', { id })
}

/** If `draftId` is the id of a deleted memory, links that memory's reminders to `memoryId`. */
export async function moveCancelledReminders(
  tx: Transaction,
  context: CoreContext,
  { draftId, memoryId }: { draftId: string; memoryId: string },
): Promise<void> {
  const reminders = await tx.queryRows<{ id: string }>(
    `SELECT reminders.id FROM reminders JOIN memories ON memories.id = memory_id
     WHERE memory_id = ? AND memories.deleted_at IS NOT NULL`,
    [draftId],
  )
  const editedAt = context.platform.clock.now().toISOString()
  for (const { id } of reminders) {
    await enqueueMutation(tx, context, 'reminder.edit', { id, memoryId, editedAt })
  }
}
