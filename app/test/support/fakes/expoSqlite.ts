import { Database, type BindValues } from 'node-sqlite3-wasm'

/** Real SQLite in memory. A database keeps its rows after it is closed, as a file would. */
const databasesByName = new Map<string, Database>()
const openNames = new Set<string>()

export async function openDatabaseAsync(name: string) {
  const database = databasesByName.get(name) ?? new Database()
  databasesByName.set(name, database)
  openNames.add(name)

  function getOpenDatabase() {
    if (!openNames.has(name)) throw new Error(`Database ${name} is closed`)
    return database
  }

  return {
    execAsync: async (sql: string) => getOpenDatabase().exec(sql),
    async prepareAsync(sql: string) {
      const statement = getOpenDatabase().prepare(sql)
      return {
        async executeAsync(values: BindValues) {
          const rows = statement.all(values)
          return { getAllAsync: async () => rows }
        },
        finalizeAsync: async () => statement.finalize(),
      }
    },
    closeAsync: async () => void openNames.delete(name),
  }
}

export async function deleteDatabaseAsync(name: string) {
  if (openNames.has(name)) throw new Error(`Database ${name} is open`)
  const database = databasesByName.get(name)
  if (!database) throw new Error(`Database ${name} does not exist`)
  database.close()
  databasesByName.delete(name)
}

export function resetSqlite() {
  for (const database of databasesByName.values()) database.close()
  databasesByName.clear()
  openNames.clear()
}
