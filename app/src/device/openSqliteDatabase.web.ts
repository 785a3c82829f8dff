import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'

/** Without shared memory, a write-ahead log requires exclusive locking. The instance lock permits it. */
export async function openSqliteDatabase(name: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(name)
  await database.execAsync('PRAGMA locking_mode = EXCLUSIVE')
  return database
}
