import pg from 'pg'

const RESET_TIMEOUT_MS = 5000

// Newest first, so that a table precedes the tables that it references.
const LIST_TABLES_SQL = `
  SELECT relid::regclass::text AS name FROM pg_stat_user_tables ORDER BY relid DESC`

// Object ids below 16384 belong to PostgreSQL itself.
const DESCRIBE_SCHEMA_SQL = `
  SELECT oid, relname FROM pg_class WHERE oid >= 16384 ORDER BY oid;
  SELECT xmin FROM pg_attribute WHERE attrelid >= 16384 ORDER BY attrelid, attnum;
  SELECT xmin FROM pg_constraint WHERE oid >= 16384 ORDER BY oid;
  SELECT xmin FROM pg_trigger ORDER BY oid;
  SELECT xmin FROM pg_proc WHERE oid >= 16384 ORDER BY oid;
  SELECT name, setting FROM pg_settings WHERE source = 'database' ORDER BY name;`

/** The state of a database that has just been migrated. */
export interface DatabaseBaseline {
  tableNames: string[]
  emptyTableNames: string[]
  fingerprint: string
}

export function readBaseline(databaseUrl: string): Promise<DatabaseBaseline> {
  return withClient(databaseUrl, async (client) => {
    const tableNames = (await client.query<{ name: string }>(LIST_TABLES_SQL)).rows.map(
      ({ name }) => name,
    )
    const emptyTableNames: string[] = []
    for (const name of tableNames) {
      const { rowCount } = await client.query(`SELECT FROM ${name}`)
      if (rowCount === 0) emptyTableNames.push(name)
    }
    return { tableNames, emptyTableNames, fingerprint: await readFingerprint(client, tableNames) }
  })
}

/**
 * Deletes a test's rows. Returns true only if the schema and every row then equal `baseline`, which
 * is not the case after a test has altered or disabled the database.
 */
export function resetDatabase(databaseUrl: string, baseline: DatabaseBaseline): Promise<boolean> {
  return withClient(databaseUrl, async (client) => {
    await client.query(baseline.emptyTableNames.map((name) => `DELETE FROM ${name};`).join(''))
    return (await readFingerprint(client, baseline.tableNames)) === baseline.fingerprint
  }).catch(() => false)
}

async function readFingerprint(client: pg.Client, tableNames: string[]): Promise<string> {
  const sql = DESCRIBE_SCHEMA_SQL + tableNames.map((name) => `SELECT * FROM ${name};`).join('')
  // pg returns one result for each statement, which its types do not express.
  const results = (await client.query(sql)) as unknown as pg.QueryResult[]
  return JSON.stringify(results.map(({ rows }) => rows))
}

async function withClient<Result>(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    statement_timeout: RESET_TIMEOUT_MS,
  })
  await client.connect()
  return runQueries(client).finally(() => client.end())
}
