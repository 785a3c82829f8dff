import type { Memory } from '@memory-companion/domain/memory'
import type { MemoryLookup, TermIndex } from '@memory-companion/recall/termIndex'
import { sql, type RawBuilder } from 'kysely'
import { buildActiveUserId } from '../auth/activeSession'
import type { Database } from '../db/connectDatabase'
import { createOpaqueId, defineStatement, type Expressions } from '../db/preparedStatements'
import { MEMORY_COLUMN_LIST } from '../memories/memoryRows'
import { findTerms } from './findTerms'
import { formatCoarseTsquery, formatTsquery } from './lexemes'

const MAX_SORTED_MATCH_COUNT = 1500
const MAX_SCANNED_ROW_COUNT = 6000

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

interface IndexOwner {
  userId: string
  sessionId: string | null
}

type LookupValues = IndexOwner & { lookupsJson: string }

const selectByIds = defineStatement((values: Expressions<IndexOwner & { idsJson: string }>) =>
  buildMemoryQuery(
    values,
    sql`select json_array_elements_text(${values.idsJson})::uuid as memory_id`,
  ),
)

const LOOKUP_STATEMENTS = ORDERINGS.map((ordering) => ({
  ...ordering,
  selectMatches: defineStatement((values: Expressions<LookupValues>) =>
    buildMemoryQuery(values, buildIdQuery(ordering, values)),
  ),
}))

/** With a `sessionId`, the index returns no memories once that session is revoked. */
export function createPostgresTermIndex(
  db: Database,
  userId: string,
  sessionId: string | null = null,
): TermIndex {
  return {
    findTerms: (lookup) => findTerms(db, userId, lookup),
    findMemories: (lookups) => findMemories(db, { userId, sessionId }, lookups),
    getMemories: (ids) => selectByIds(db, { userId, sessionId, idsJson: JSON.stringify(ids) }),
  }
}

/** Takes one statement for each ordering among `lookups`. */
async function findMemories(
  db: Database,
  { userId, sessionId }: IndexOwner,
  lookups: MemoryLookup[],
): Promise<Memory[]> {
  const memoriesById = new Map<string, Memory>()
  for (const { dateField, order, selectMatches } of LOOKUP_STATEMENTS) {
    const records = lookups
      .filter((lookup) => lookup.dateField === dateField && lookup.order === order)
      .filter(({ termGroups }) => termGroups.every((terms) => terms.length > 0))
      .map((lookup) => createLookupRecord(userId, lookup))
    if (records.length === 0) continue
    const memories = await selectMatches(db, {
      userId,
      sessionId,
      lookupsJson: JSON.stringify(records),
    })
    for (const memory of memories) memoriesById.set(memory.id, memory)
  }
  return [...memoriesById.values()]
}

function createLookupRecord(
  userId: string,
  { termGroups, dateField, from, to, limit, estimatedMatchCount }: MemoryLookup,
): Record<string, unknown> {
  const hasTerms = termGroups.length > 0
  const isRare = hasTerms && estimatedMatchCount <= MAX_SORTED_MATCH_COUNT
  return {
    query: hasTerms ? formatTsquery(userId, termGroups) : null,
    coarse_query: hasTerms ? formatCoarseTsquery(userId, termGroups) : null,
    from_date: from ?? DATE_COLUMNS[dateField].min,
    to_date: to ?? DATE_COLUMNS[dateField].max,
    scan_limit: isRare ? 0 : MAX_SCANNED_ROW_COUNT,
    match_limit: limit,
  }
}

/**
 * The GIN index returns every match, to be sorted by date. For common terms it is faster to scan
 * in date order and stop at `limit`; the GIN index is then used only if that scan finds too few.
 */
function buildIdQuery(
  { dateField, order }: (typeof ORDERINGS)[number],
  { userId, lookupsJson }: Expressions<LookupValues>,
): RawBuilder<unknown> {
  const { column, type } = DATE_COLUMNS[dateField]
  const isInRange = sql`${column} >= from_date and ${column} < to_date`
  const orderByDate = sql`order by ${column} ${sql.raw(order)}, memory_id ${sql.raw(order)}`

  return sql`
    select memory_id from json_to_recordset(${lookupsJson}) as (
      query tsquery, coarse_query tsquery, from_date ${type}, to_date ${type},
      scan_limit integer, match_limit integer
    ), lateral (
      select array(
        select memory_id from (
          select memory_id, terms, ${column} from memory_terms
          where user_id = ${createOpaqueId(userId)} and ${isInRange} ${orderByDate} limit scan_limit
        ) as ordered
        where query is null or (terms @@ coarse_query and terms @@ query)
        ${orderByDate} limit match_limit
      ) as scanned_ids
      offset 0
    ) as scan, unnest(
      case when query is null or cardinality(scanned_ids) = match_limit then scanned_ids
      else array(
        select memory_id from (
          select user_id, memory_id, terms, ${column} from memory_terms
          where terms @@ coarse_query offset 0
        ) as matched
        where user_id = ${createOpaqueId(userId)} and ${isInRange} and terms @@ query
        ${orderByDate} limit match_limit
      ) end
    ) as memory_id`
}

function buildMemoryQuery(
  { userId, sessionId }: Expressions<IndexOwner>,
  idQuery: RawBuilder<unknown>,
): RawBuilder<Memory> {
  const activeUserId = buildActiveUserId({ userId, sessionId: sessionId.$notNull() })
  return sql`
    select found.* from (select distinct memory_id from (${idQuery}) as ids) as distinct_ids, lateral (
      select ${MEMORY_COLUMN_LIST} from memories
      where user_id = ${createOpaqueId(userId)} and id = memory_id and deleted_at is null
      offset 0
    ) as found
    where ${createOpaqueId(sessionId)} is null or ${activeUserId} is not null`
}
