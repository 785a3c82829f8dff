import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'

/**
 * File access is slow in a browser, and a write-ahead log needs fewer writes and flushes for each
 * commit. Without shared memory it requires exclusive locking, which the instance lock permits.
 */
export async function openSqliteDatabase(name: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(name)
  await database.execAsync(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
  )
  return database
}
