import type { SqlReader } from '../db/localDatabase'

/** Of the account settings only AI consent counts, because losing a withdrawal exposes content. */
export async function countUnsyncedItems(reader: SqlReader): Promise<number> {
  const [row] = await reader.queryRows<{ itemCount: number }>(
    `SELECT count(*) AS itemCount FROM (
       SELECT row_id FROM outbox WHERE acknowledged_version IS NULL
         AND (table_name <> 'account' OR mutation ->> '$.args.aiConsent' IS NOT NULL)
       UNION SELECT id FROM drafts
       UNION SELECT id FROM batch_photos WHERE state IN ('unstored', 'pending')
       UNION SELECT memory_id FROM uploads JOIN memories ON id = memory_id
         WHERE state <> 'confirmed' AND deleted_at IS NULL
     )`,
  )
  return row?.itemCount ?? 0
}
