import type { SqliteConnection, SqlValue } from '@memory-companion/client/platform'
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite'

const MAX_STATEMENT_COUNT = 200

interface StatementCache extends Pick<SqliteConnection, 'executeQuery'> {
  finalizeStatements(): Promise<void>
}

/** Reuses prepared statements, which saves two asynchronous native calls for each query. */
export function createStatementCache(database: SQLiteDatabase): StatementCache {
  /** Least recently used first. A running statement is absent, because it has only one cursor. */
  const idleStatements = new Map<string, SQLiteStatement>()

  function takeStatement(sql: string): SQLiteStatement | undefined {
    const statement = idleStatements.get(sql)
    idleStatements.delete(sql)
    return statement
  }

  async function returnStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(sql)) return statement.finalizeAsync()
    idleStatements.set(sql, statement)
    if (idleStatements.size <= MAX_STATEMENT_COUNT) return
    const [oldestSql = ''] = idleStatements.keys()
    await takeStatement(oldestSql)?.finalizeAsync()
  }

  return {
    async executeQuery<Row>(sql: string, parameters: SqlValue[]) {
      const statement = takeStatement(sql) ?? (await database.prepareAsync(sql))
      let rows: Row[]
      try {
        const result = await statement.executeAsync<Row>(parameters)
        rows = await result.getAllAsync()
      } catch (error) {
        // Finalizing a failed statement throws its error again.
        await statement.finalizeAsync().catch(() => undefined)
        throw error
      }
      await returnStatement(sql, statement)
      return rows
    },

    async finalizeStatements() {
      for (const sql of [...idleStatements.keys()]) await takeStatement(sql)?.finalizeAsync()
    },
  }
}
