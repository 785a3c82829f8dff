import type { DatabaseStore } from '@memory-companion/client/platform'
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'

// Only the async API is used: in a browser the sync API requires cross-origin isolation.
export const databaseStore: DatabaseStore = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name)
    return {
      executeScript: (sql) => database.execAsync(sql),
      executeQuery: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    }
  },

  async deleteDatabase(name) {
    // expo-sqlite throws for a missing database, so opening it first makes deletion idempotent.
    const database = await openDatabaseAsync(name)
    await database.closeAsync()
    await deleteDatabaseAsync(name)
  },
}
