import type { DatabaseStore } from '@memory-companion/client/platform'
import { deleteDatabaseAsync } from 'expo-sqlite'
import { createStatementCache } from './createStatementCache'
import { openSqliteDatabase } from './openSqliteDatabase'

const PAGE_CACHE_KIB = 16_384

// A write-ahead log needs one flush for each commit, and FULL makes that commit survive a power loss.
const SETTINGS_SQL = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -${PAGE_CACHE_KIB};
`

// Only the async API is used: in a browser the sync API requires cross-origin isolation.
export const databaseStore: DatabaseStore = {
  async openDatabase(name) {
    const database = await openSqliteDatabase(name)
    await database.execAsync(SETTINGS_SQL)
    const { executeQuery, finalizeStatements } = createStatementCache(database)
    return {
      executeScript: (sql) => database.execAsync(sql),
      executeQuery,
      async close() {
        await finalizeStatements()
        await database.closeAsync()
      },
    }
  },

  async deleteDatabase(name) {
    // expo-sqlite throws for a missing database, so opening it first makes deletion idempotent.
    const database = await openSqliteDatabase(name)
    await database.closeAsync()
    await deleteDatabaseAsync(name)
  },
}
