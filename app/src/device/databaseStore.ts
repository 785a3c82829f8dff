import type { DatabaseStore } from '@memory-companion/client/platform'
import { deleteDatabaseAsync } from 'expo-sqlite'
import { openSqliteDatabase } from './openSqliteDatabase'

// Only the async API is used: in a browser the sync API requires cross-origin isolation.
export const databaseStore: DatabaseStore = {
  async openDatabase(name) {
    const database = await openSqliteDatabase(name)
    return {
      executeScript: (sql) => database.execAsync(sql),
      executeQuery: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    }
  },

  async deleteDatabase(name) {
    // expo-sqlite throws for a missing database, so opening it first makes deletion idempotent.
    const database = await openSqliteDatabase(name)
    await database.closeAsync()
    await deleteDatabaseAsync(name)
  },
}
