import type { Memory } from '@memory-companion/domain/memory'
import type { MemoryLookup, TermIndex } from '@memory-companion/recall/termIndex'
import { sql, type RawBuilder } from 'kysely'
import type { Database } from '../db/connectDatabase'
import { createOpaqueId, executePrepared } from '../db/preparedStatements'
import { MEMORY_COLUMNS } from '../memories/memoryRows'
import { findTerms } from './findTerms'
import { formatTsquery } from './lexemes'

const MAX_SORTED_MATCH_COUNT = 1500
const MAX_SCANNED_ROW_COUNT = 6000

const COLUMN_LIST = sql.raw(MEMORY_COLUMNS.join().replace(/[A-Z]/g, '_$&').toLowerCase())
const DATE_COLUMNS = {
  createdAt: { column: sql`created_at`, type: sql`timestamptz`, min: '-infinity', max: 'infinity' },
  takenAt: { column: sql`taken_at`, type: sql`text`, min: '0', max: '9999' },
}
const ORDERINGS = [
  { dateField: 'createdAt', order: 'desc' },
  { dateField: 'createdAt', order: 'asc' },
  { dateField: 'takenAt', order: 'desc' },
  { dateField: 'takenAt', order: 'asc' },
] as const

// The planner's statistics say little about one user's terms, so these queries leave it no choice.
// Their arguments are JSON, and `offset 0` keeps a subquery from being merged into its parent.

export function createPostgresTermIndex(db: Database, userId: string): TermIndex {
  return {
    findTerms: (lookup) => findTerms(db, userId, lookup),
    findMemories: (lookups) => findMemories(db, userId, lookups),
    getMemories: (ids) =>
      selectMemories(
        db,
        userId,
        sql`select json_array_elements_text(${JSON.stringify(ids)})::uuid as memory_id`,
      ),
  }
}

async function findMemories(
  db: Database,
  userId: string,
  lookups: MemoryLookup[],
): Promise<Memory[]> {
  const satisfiableLookups = lookups.filter(({ termGroups }) =>
    termGroups.every((terms) => terms.length > 0),
  )
  const idQueries = ORDERINGS.flatMap((ordering) => {
    const orderedLookups = satisfiableLookups.filter(
      ({ dateField, order }) => dateField === ordering.dateField && order === ordering.order,
    )
    return orderedLookups.length > 0 ? [createIdQuery(userId, ordering, orderedLookups)] : []
  })
  if (idQueries.length === 0) return []
  return selectMemories(db, userId, sql.join(idQueries, sql` union all `))
}

/**
 * The GIN index returns every match, to be sorted by date. For common terms it is faster to scan
 * in date order and stop at `limit`; the GIN index is then used only if that scan finds too few.
 */
function createIdQuery(
  userId: string,
  { dateField, order }: (typeof ORDERINGS)[number],
  lookups: MemoryLookup[],
): RawBuilder<unknown> {
  const { column, type, min, max } = DATE_COLUMNS[dateField]
  const records = lookups.map(
    ({ termGroups, from = min, to = max, limit, estimatedMatchCount }) => {
      const hasTerms = termGroups.length > 0
      const isRare = hasTerms && estimatedMatchCount <= MAX_SORTED_MATCH_COUNT
      return {
        query: hasTerms ? formatTsquery(userId, termGroups) : null,
        from_date: from,
        to_date: to,
        scan_limit: isRare ? 0 : MAX_SCANNED_ROW_COUNT,
        match_limit: limit,
      }
    },
  )
  const isInRange = sql`${column} >= from_date and ${column} < to_date`
  const orderByDate = sql`order by ${column} ${sql.raw(order)}, memory_id ${sql.raw(order)}`

  return sql`
    select memory_id from json_to_recordset(${JSON.stringify(records)}) as (
      query tsquery, from_date ${type}, to_date ${type}, scan_limit integer, match_limit integer
    ), lateral (
      select array(
        select memory_id from (
          select memory_id, terms, ${column} from memory_terms
          where user_id = ${createOpaqueId(userId)} and ${isInRange} ${orderByDate} limit scan_limit
        ) as ordered
        where query is null or terms @@ query ${orderByDate} limit match_limit
      ) as scanned_ids
      offset 0
    ) as scan, unnest(
      case when query is null or cardinality(scanned_ids) = match_limit then scanned_ids
      else array(
        select memory_id from (
          select user_id, memory_id, ${column} from memory_terms where terms @@ query offset 0
        ) as matched
        where user_id = ${createOpaqueId(userId)} and ${isInRange} ${orderByDate} limit match_limit
      ) end
    ) as memory_id`
}

function selectMemories(
  db: Database,
  userId: string,
  idQuery: RawBuilder<unknown>,
): Promise<Memory[]> {
  const query = sql<Memory>`
    select found.* from (select distinct memory_id from (${idQuery}) as ids) as distinct_ids, lateral (
      select ${COLUMN_LIST} from memories
      where user_id = ${createOpaqueId(userId)} and id = memory_id and deleted_at is null
      offset 0
    ) as found`
  return executePrepared(db, query)
}
