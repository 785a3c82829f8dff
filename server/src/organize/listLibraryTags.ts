import { sql } from 'kysely'
import type { Database } from '../db/connectDatabase'

// Bounds the cost of the query at any library size.
const SAMPLE_SIZE = 500

/** Lists the tags of the most recently changed memories that AI may see, most frequent first. */
export async function listLibraryTags(db: Database, userId: string): Promise<string[]> {
  const { rows } = await sql<{ tag: string }>`
    select tag
    from (
      select tags, keep_from_ai, deleted_at from memories
      where user_id = ${userId}
      order by version desc
      limit ${SAMPLE_SIZE}
    ) as sample, unnest(sample.tags) as tag
    where not keep_from_ai and deleted_at is null
    group by tag
    order by count(*) desc, tag`.execute(db)
  return rows.map((row) => row.tag)
}
