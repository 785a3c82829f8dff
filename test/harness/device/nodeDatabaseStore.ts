import { mkdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { DatabaseStore, SqlValue } from '@memory-companion/client/platform'
import sqlite from 'node-sqlite3-wasm'

export function createNodeDatabaseStore(directory: string): DatabaseStore {
  return {
    async openDatabase(name) {
      await mkdir(directory, { recursive: true })
      const database = new sqlite.Database(join(directory, name))
      // fsync protects only against power loss, and would dominate the duration of a test.
      database.exec('PRAGMA synchronous = OFF')
      // This build locks by creating a directory, which would otherwise happen for each statement.
      // Truncating releases the journal's space, so that a write still fails on a full disk.
      database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE')
      return {
        executeScript: async (sql) => database.exec(sql),
        executeQuery: async <Row>(sql: string, parameters: SqlValue[]) =>
          database.all(sql, parameters) as Row[],
        close: async () => database.close(),
      }
    },
    deleteDatabase: (name) => rm(join(directory, name), { force: true }),
  }
}
