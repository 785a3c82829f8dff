import type { ImportSummary, SkipReason } from '@memory-companion/domain/import'
import { listSourceIds, type Question } from '@memory-companion/domain/question'
import { sql } from 'kysely'
import type { Database } from '../db/connectDatabase'
import { createOpaqueId, defineStatement, type Expressions } from '../db/preparedStatements'
import type { ImportItem, RecordItem } from './importItem'
import { truncateName } from './truncateName'

const MAX_NAMES_PER_REASON = 200

interface Selection {
  userId: string
  /** The number of memories that may be selected. */
  capacity: number
  /** Receives the outcome of each item. */
  summary: ImportSummary
  /** The keys of the records that were selected and are not stored. Receives the new ones. */
  selectedKeys: Set<string>
}

/** Returns the records that the account lacks. The preview and the import both decide with this. */
export async function selectNewItems(
  db: Database,
  items: ImportItem[],
  { userId, capacity, summary, selectedKeys }: Selection,
): Promise<RecordItem[]> {
  const isDeletedByKey = await findStoredRecords(db, userId, items)
  const maxMemoryCount = summary.memoryCount + capacity
  const newItems: RecordItem[] = []
  const isKnown = (key: string): boolean => isDeletedByKey.has(key) || selectedKeys.has(key)
  const lacksSource = (question: Question): boolean =>
    listSourceIds(question).some((id) => !isKnown(`memory:${id}`))

  for (const item of items) {
    if (item.type === 'skipped') {
      addSkippedName(summary, item.reason, item.name)
      continue
    }
    const key = `${item.type}:${item.record.id}`
    const isMemory = item.type === 'memory'
    if (isMemory && isDeletedByKey.get(key)) {
      addSkippedName(summary, 'deleted', item.name)
    } else if (isKnown(key)) {
      if (isMemory) summary.duplicateCount++
    } else if (isMemory && summary.memoryCount >= maxMemoryCount) {
      addSkippedName(summary, 'plan_limit', item.name)
    } else if (item.type === 'question' && lacksSource(item.record)) {
      // Its answer would be redacted, and the import that adds the source could not restore it.
      const isAtLimit = summary.skipped.some(({ reason }) => reason === 'plan_limit')
      addSkippedName(summary, isAtLimit ? 'plan_limit' : 'corrupt', item.record.text)
    } else {
      summary[`${item.type}Count`]++
      if (isMemory && item.record.hasPhoto) summary.photoCount++
      selectedKeys.add(key)
      newItems.push(item)
    }
  }
  return newItems
}

// Each id is looked up by primary key. With `id = any(...)`, the planner would scan all rows of an
// account that its statistics show as empty, and an import would take quadratic time.
const selectStoredRecords = defineStatement(
  ({ userId, idsJson }: Expressions<{ userId: string; idsJson: string }>) => {
    const isRecord = sql`user_id = ${createOpaqueId(userId)} and id = record_id::uuid`
    return sql<{ key: string; isDeleted: boolean }>`
      select stored.* from json_array_elements_text(${idsJson}) as record_id, lateral (
        select 'memory:' || id as key, deleted_at is not null as is_deleted
          from memories where ${isRecord}
        union all select 'collection:' || id, false from collections where ${isRecord}
        union all select 'reminder:' || id, false from reminders where ${isRecord}
        union all select 'question:' || id, false from questions where ${isRecord}
        offset 0
      ) as stored`
  },
)

async function findStoredRecords(
  db: Database,
  userId: string,
  items: ImportItem[],
): Promise<Map<string, boolean>> {
  const idsJson = JSON.stringify(items.flatMap(listRecordIds))
  const rows = await selectStoredRecords(db, { userId, idsJson })
  return new Map(rows.map(({ key, isDeleted }) => [key, isDeleted]))
}

function listRecordIds(item: ImportItem): string[] {
  if (item.type === 'skipped') return []
  return item.type === 'question'
    ? [item.record.id, ...listSourceIds(item.record)]
    : [item.record.id]
}

function addSkippedName({ skipped }: ImportSummary, reason: SkipReason, name: string): void {
  let group = skipped.find((candidate) => candidate.reason === reason)
  if (!group) {
    group = { reason, count: 0, names: [] }
    skipped.push(group)
  }
  group.count++
  if (group.names.length < MAX_NAMES_PER_REASON) group.names.push(truncateName(name))
}
