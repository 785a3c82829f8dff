import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createLocalDatabase } from '@memory-companion/client/db/localDatabase'
import { runMigrations } from '@memory-companion/client/db/migrations'
import { createLocalTermIndex, indexMemories } from '@memory-companion/client/search/localTermIndex'
import { createMemory } from '@memory-companion/domain/createMemory'
import type { Memory } from '@memory-companion/domain/memory'
import type { TermIndex } from '@memory-companion/recall/termIndex'
import { onTestFinished } from 'vitest'
import { createNodeDatabaseStore } from '../../harness/device/nodeDatabaseStore'

export interface WritableIndex extends TermIndex {
  storeMemories(memories: Memory[]): Promise<void>
}

/** A memory's text, or its fields. */
export type MemoryInput = string | Partial<Memory>

/** By default the memories are saved on consecutive days, from 1 January 2025. */
export function buildMemories(...inputs: MemoryInput[]): Memory[] {
  return inputs.map((input, index) => ({
    ...createMemory({
      id: randomUUID(),
      createdAt: new Date(Date.UTC(2025, 0, 1 + index)).toISOString(),
    }),
    ...(typeof input === 'string' ? { text: input } : input),
  }))
}

/** Creates the device's term index without a server, for the duration of the current test. */
export async function createSqliteIndex(initialMemories: Memory[]): Promise<WritableIndex> {
  const directory = await mkdtemp(join(tmpdir(), 'memory-companion-'))
  const connection = await createNodeDatabaseStore(directory).openDatabase('index')
  const db = createLocalDatabase(connection, () => {})
  onTestFinished(async () => {
    await db.close()
    await rm(directory, { recursive: true })
  })
  await runMigrations(connection)

  function storeMemories(memories: Memory[]): Promise<void> {
    return db.runTransaction(async (tx) => {
      await tx.executeSql(
        `INSERT OR REPLACE INTO memories (id, data) SELECT value ->> 'id', value FROM json_each(?)`,
        [JSON.stringify(memories)],
      )
      await indexMemories(tx, memories)
    })
  }

  await storeMemories(initialMemories)
  const index = createLocalTermIndex({
    queryRows: (sql, parameters = []) => connection.executeQuery(sql, parameters),
  })
  return { ...index, storeMemories }
}
