import type { Collection } from '@memory-companion/domain/collection'
import { MAX_RECORDS_PER_PART, type ExportSection } from '@memory-companion/domain/exportFormat'
import type { Memory } from '@memory-companion/domain/memory'
import type { Question } from '@memory-companion/domain/question'
import type { Reminder } from '@memory-companion/domain/reminder'
import { sql, type RawBuilder } from 'kysely'
import type { Database } from '../db/connectDatabase'

interface RowBySection {
  collections: Collection
  memories: Memory
  reminders: Reminder
  questions: Question
}

const ROW_FILTERS: Record<ExportSection, RawBuilder<boolean>> = {
  collections: sql`deleted_at is null`,
  memories: sql`deleted_at is null`,
  // A deleted memory's reminders are cancelled, and their titles can quote it.
  reminders: sql`deleted_at is null and not exists (
    select from memories
    where memories.user_id = reminders.user_id and memories.id = reminders.memory_id
      and memories.deleted_at is not null
  )`,
  questions: sql`true`,
}

/**
 * Yields the rows of `section` in pages, oldest first. Each page is a separate query, so a slow
 * download holds no database connection. The sort key is immutable, so no row appears twice.
 */
export async function* readExportPages<Section extends ExportSection>(
  db: Database,
  userId: string,
  section: Section,
): AsyncGenerator<RowBySection[Section][]> {
  let isAfterPreviousPage = sql<boolean>`true`
  while (true) {
    const { rows } = await sql<RowBySection[Section] & { exactCreatedAt: string }>`
      select *, created_at::text as exact_created_at from ${sql.table(section)}
      where user_id = ${userId} and ${ROW_FILTERS[section]} and ${isAfterPreviousPage}
      order by created_at, id
      limit ${MAX_RECORDS_PER_PART}`.execute(db)
    const lastRow = rows.at(-1)
    if (!lastRow) return
    yield rows
    // `createdAt` is truncated to milliseconds, and the column has microseconds.
    isAfterPreviousPage = sql`(created_at, id) > (${lastRow.exactCreatedAt}, ${lastRow.id})`
  }
}
