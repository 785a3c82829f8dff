import type { Memory } from '@memory-companion/domain/memory'
import { getMemoryTerms } from '@memory-companion/recall/memoryTerms'
import {
  MAX_CODE_POINT,
  MAX_SCANNED_TERMS_PER_PREFIX,
  MAX_TERMS_PER_PREFIX,
  type MemoryLookup,
  type TermIndex,
  type Vocabulary,
  type VocabularyLookup,
} from '@memory-companion/recall/termIndex'
import type { SqlReader, Transaction } from '../db/localDatabase'
import { selectMemories, selectMemoriesByIds } from '../memories/memoryQueries'
import type { SqlValue } from '../platform'

/** Plain tables, because SQLite's web build has no full-text search. */
export const TERM_INDEX_SCHEMA_SQL = `
  CREATE TABLE memory_terms (
    entry_id INTEGER PRIMARY KEY,
    memory_id TEXT NOT NULL UNIQUE,
    created_at TEXT NOT NULL,
    taken_at TEXT,
    terms TEXT NOT NULL
  );
  CREATE INDEX memory_terms_by_created_at ON memory_terms (created_at, memory_id);
  CREATE INDEX memory_terms_by_taken_at ON memory_terms (taken_at, memory_id)
    WHERE taken_at IS NOT NULL;

  CREATE TABLE postings (
    term TEXT NOT NULL,
    entry_id INTEGER NOT NULL,
    PRIMARY KEY (term, entry_id)
  ) WITHOUT ROWID;

  CREATE TABLE vocabulary (term TEXT PRIMARY KEY, memory_count INTEGER NOT NULL) WITHOUT ROWID;

  CREATE TRIGGER insert_postings AFTER INSERT ON memory_terms BEGIN
    INSERT INTO postings SELECT value, new.entry_id FROM json_each(new.terms);
    INSERT INTO vocabulary SELECT value, 1 FROM json_each(new.terms) WHERE true
      ON CONFLICT (term) DO UPDATE SET memory_count = memory_count + 1;
  END;

  CREATE TRIGGER delete_postings AFTER DELETE ON memory_terms BEGIN
    DELETE FROM postings
      WHERE term IN (SELECT value FROM json_each(old.terms)) AND entry_id = old.entry_id;
    DELETE FROM vocabulary
      WHERE term IN (SELECT value FROM json_each(old.terms)) AND memory_count = 1;
    UPDATE vocabulary SET memory_count = memory_count - 1
      WHERE term IN (SELECT value FROM json_each(old.terms));
  END;
`

/** Updates the terms of `memories`, and removes those of the deleted ones. */
export async function indexMemories(tx: Transaction, memories: Memory[]): Promise<void> {
  if (memories.length === 0) return
  const entries = JSON.stringify(
    memories.map((memory) => [memory.id, memory.createdAt, memory.takenAt, getMemoryTerms(memory)]),
  )
  await tx.executeSql(
    `DELETE FROM memory_terms WHERE entry_id IN (
       SELECT entry_id FROM json_each(?) CROSS JOIN memory_terms ON memory_id = value ->> 0
       WHERE (created_at, taken_at, terms) IS NOT (value ->> 1, value ->> 2, value ->> 3))`,
    [entries],
  )
  await tx.executeSql(
    `INSERT INTO memory_terms (memory_id, created_at, taken_at, terms)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3
     FROM json_each(?) WHERE value ->> 3 <> '[]'
     ON CONFLICT (memory_id) DO NOTHING`,
    [entries],
  )
}

export function createLocalTermIndex(reader: SqlReader): TermIndex {
  return {
    findTerms: (lookup) => findTerms(reader, lookup),
    findMemories: (lookups) => findMemories(reader, lookups),
    getMemories: (ids) => selectMemoriesByIds(reader, ids),
  }
}

interface SqlQuery {
  sql: string
  parameters: SqlValue[]
}

async function findTerms(reader: SqlReader, lookup: VocabularyLookup): Promise<Vocabulary> {
  const { sql, parameters } = createUnion([
    {
      sql: 'SELECT * FROM vocabulary WHERE term IN (SELECT value FROM json_each(?))',
      parameters: [JSON.stringify(lookup.terms)],
    },
    ...lookup.prefixes.map((prefix) => ({
      sql: `SELECT * FROM (
              SELECT * FROM vocabulary WHERE term >= ? AND term < ?
              ORDER BY term LIMIT ${MAX_SCANNED_TERMS_PER_PREFIX})
            ORDER BY memory_count DESC, term LIMIT ${MAX_TERMS_PER_PREFIX}`,
      parameters: [prefix, prefix + MAX_CODE_POINT],
    })),
    ...lookup.misspellings.map(({ word, maxDistance }) => {
      const [firstLetter = ''] = word
      return {
        sql: `SELECT * FROM vocabulary
              WHERE term >= ? AND term < ? AND abs(length(term) - length(?)) <= ?`,
        parameters: [firstLetter, firstLetter + MAX_CODE_POINT, word, maxDistance],
      }
    }),
  ])
  // One row, because each row costs a call across the native bridge.
  const [row] = await reader.queryRows<{ entries: string }>(
    `SELECT json_group_array(json_array(term, memory_count)) AS entries FROM (${sql})`,
    parameters,
  )
  return new Map(JSON.parse(row?.entries ?? '[]') as [string, number][])
}

async function findMemories(reader: SqlReader, lookups: MemoryLookup[]): Promise<Memory[]> {
  if (lookups.length === 0) return []
  const { sql, parameters } = createUnion(lookups.map(createIdQuery))
  return selectMemories(reader, `WHERE id IN (${sql})`, parameters)
}

const DATE_COLUMNS = { createdAt: 'created_at', takenAt: 'taken_at' }
const MAX_SORTED_MATCH_COUNT = 500
/** From this share, reading each candidate's terms is faster than reading a group's postings. */
const MIN_COMMON_GROUP_SHARE = 0.4

function createIdQuery(lookup: MemoryLookup): SqlQuery {
  const { termGroups, from = '', to = MAX_CODE_POINT, order, limit } = lookup
  const dateColumn = DATE_COLUMNS[lookup.dateField]
  // A unary plus makes SQLite scan in date order and stop at `limit`, instead of sorting matches.
  const entryId = lookup.estimatedMatchCount > MAX_SORTED_MATCH_COUNT ? '+entry_id' : 'entry_id'
  const termsSql = 'SELECT value FROM json_each(?)'
  const groupConditions = termGroups.map((_, index) =>
    (lookup.estimatedGroupShares[index] ?? 0) >= MIN_COMMON_GROUP_SHARE
      ? `AND EXISTS (SELECT 1 FROM json_each(terms) WHERE value IN (${termsSql}))`
      : `AND ${entryId} IN (SELECT entry_id FROM postings WHERE term IN (${termsSql}))`,
  )
  return {
    sql: `SELECT memory_id FROM memory_terms
          WHERE likely(${dateColumn} >= ?) AND likely(${dateColumn} < ?)
            ${groupConditions.join(' ')}
          ORDER BY ${dateColumn} ${order}, memory_id ${order} LIMIT ?`,
    parameters: [from, to, ...termGroups.map((terms) => JSON.stringify(terms)), limit],
  }
}

function createUnion(queries: SqlQuery[]): SqlQuery {
  return {
    sql: queries.map(({ sql }) => `SELECT * FROM (${sql})`).join(' UNION ALL '),
    parameters: queries.flatMap(({ parameters }) => parameters),
  }
}
