import pg from 'pg'

// Oldest first, so that a table follows the tables that it references.
const LIST_TABLES_SQL = `
  SELECT relname AS name FROM pg_class
  WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname NOT LIKE 'kysely%'
  ORDER BY oid`

/** The rows of each application table, as JSON. The sweeps recreate the queued jobs. */
export type DatabaseBackup = Record<string, string | null>

export async function backUpDatabase(pool: pg.Pool): Promise<DatabaseBackup> {
  const tables = (await pool.query<{ name: string }>(LIST_TABLES_SQL)).rows
  const columns = tables.map(({ name }) => `(SELECT json_agg(t)::text FROM ${name} t) AS ${name}`)
  return (await pool.query(`SELECT ${columns.join()}`)).rows[0]
}

export async function restoreDatabase(pool: pg.Pool, backup: DatabaseBackup): Promise<void> {
  const tableNames = Object.keys(backup)
  const getRowsSql = (name: string) =>
    `json_populate_recordset(NULL::${name}, ${pg.escapeLiteral(backup[name] ?? '[]')})`
  const statements = [
    ...tableNames.toReversed().map((name) => `DELETE FROM ${name}`),
    ...tableNames
      .filter((name) => backup[name])
      .map(
        (name) => `INSERT INTO ${name} OVERRIDING SYSTEM VALUE SELECT * FROM ${getRowsSql(name)}`,
      ),
    // The insert trigger has counted each memory a second time.
    `UPDATE users SET memory_count = saved.memory_count
     FROM ${getRowsSql('users')} saved WHERE saved.id = users.id`,
  ]
  await pool.query(statements.join(';'))
}
