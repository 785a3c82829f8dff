import type { Memory } from '@memory-companion/domain/memory'
import { getMemoryTerms } from '@memory-companion/recall/memoryTerms'
import { sql, type RawBuilder } from 'kysely'
import { createOpaqueId, defineStatement, type Expressions } from '../db/preparedStatements'
import type { UserWrite } from '../sync/userWrite'
import { createLexeme, parseLexeme } from './lexemes'

type IndexWrite = Pick<UserWrite, 'tx' | 'userId'>

interface IndexEntry extends Pick<Memory, 'id' | 'createdAt' | 'takenAt'> {
  terms: string[]
}

export interface IndexInsertValues {
  userId: string
  entriesJson: string
  deltasJson: string
}

const insertEntries = defineStatement(
  (values: Expressions<IndexInsertValues>) =>
    sql`with ${buildIndexInsert(values, sql`true`)} select`,
)

/** Updates the term index for one stored memory. `previous` is null for a new one. */
export async function indexMemory(
  write: IndexWrite,
  previous: Memory | null,
  memory: Memory,
): Promise<void> {
  await indexMemories(write, [{ previous, memory }])
}

/** The bulk form of `indexMemory`. Any number of new memories take one statement. */
export async function indexMemories(
  write: IndexWrite,
  changes: { previous: Memory | null; memory: Memory }[],
): Promise<void> {
  const staleIds: string[] = []
  const entries: IndexEntry[] = []
  for (const { previous, memory } of changes) {
    const entry = createEntry(memory)
    if (previous && JSON.stringify(createEntry(previous)) === JSON.stringify(entry)) continue
    if (previous) staleIds.push(memory.id)
    if (entry.terms.length > 0) entries.push(entry)
  }
  if (staleIds.length === 0 && entries.length === 0) return

  const countDeltas = new Map<string, number>()
  function addDelta(terms: string[], delta: number): void {
    for (const term of terms) countDeltas.set(term, (countDeltas.get(term) ?? 0) + delta)
  }
  if (staleIds.length > 0) addDelta(await deleteEntries(write, staleIds), -1)
  for (const { terms } of entries) addDelta(terms, 1)

  const changedCounts = [...countDeltas]
    .map(([term, delta]) => ({ term, delta }))
    .filter(({ delta }) => delta !== 0)
  await insertEntries(write.tx, serializeEntries(write.userId, entries, changedCounts))
  const decreasedTerms = changedCounts.filter(({ delta }) => delta < 0).map(({ term }) => term)
  if (decreasedTerms.length > 0) await deleteUnusedTerms(write, decreasedTerms)
}

function createEntry(memory: Memory): IndexEntry {
  const { id, createdAt, takenAt } = memory
  return { id, createdAt, takenAt, terms: getMemoryTerms(memory) }
}

/** Returns the terms of the deleted entries. */
async function deleteEntries({ tx, userId }: IndexWrite, memoryIds: string[]): Promise<string[]> {
  const rows = await tx
    .deleteFrom('memoryTerms')
    .where('userId', '=', createOpaqueId(userId))
    .where('memoryId', '=', sql<string>`any(${memoryIds})`)
    .returning(sql<string[]>`tsvector_to_array(terms)`.as('lexemes'))
    .execute()
  return rows.flatMap((row) => row.lexemes.map(parseLexeme))
}

/** Returns the values with which `buildIndexInsert` indexes a new memory. */
export function serializeNewEntry(userId: string, memory: Memory): IndexInsertValues {
  const entry = createEntry(memory)
  return serializeEntries(
    userId,
    [entry],
    entry.terms.map((term) => ({ term, delta: 1 })),
  )
}

function serializeEntries(
  userId: string,
  entries: IndexEntry[],
  countDeltas: { term: string; delta: number }[],
): IndexInsertValues {
  const records = entries.map(({ terms, ...entry }) => ({
    ...entry,
    lexemes: terms.map((term) => createLexeme(userId, term)),
  }))
  return { userId, entriesJson: JSON.stringify(records), deltasJson: JSON.stringify(countDeltas) }
}

/** Returns two `with` queries, which write nothing unless `condition` is true. */
export function buildIndexInsert(
  { userId, entriesJson, deltasJson }: Expressions<IndexInsertValues>,
  condition: RawBuilder<boolean>,
): RawBuilder<unknown> {
  return sql`
    inserted_entries as (
      insert into memory_terms (user_id, memory_id, created_at, taken_at, terms)
      select ${userId}, id, "createdAt", "takenAt", array_to_tsvector(lexemes)
      from json_to_recordset(${entriesJson})
        as (id uuid, "createdAt" timestamptz, "takenAt" text, lexemes text[])
      where ${condition}
    ),
    updated_counts as (
      insert into vocabulary (user_id, term, memory_count)
      select ${userId}, term, delta from json_to_recordset(${deltasJson}) as (term text, delta integer)
      where ${condition}
      on conflict (user_id, term)
        do update set memory_count = vocabulary.memory_count + excluded.memory_count
    )`
}

async function deleteUnusedTerms({ tx, userId }: IndexWrite, terms: string[]): Promise<void> {
  await tx
    .deleteFrom('vocabulary')
    .where('userId', '=', createOpaqueId(userId))
    .where('term', '=', sql<string>`any(${terms})`)
    .where('memoryCount', '<=', 0)
    .execute()
}
