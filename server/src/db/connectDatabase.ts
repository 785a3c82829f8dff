import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely'
import pg from 'pg'
import type { Tables } from './tables'

const CONNECTION_TIMEOUT_MS = 10_000

export type Database = Kysely<Tables>

export interface DatabaseConnection {
  db: Database
  /** The pool behind `db`. `pool.end()` closes both. */
  pool: pg.Pool
}

/** Creates a pool that connects at the first query. */
export function connectDatabase(url: string): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  })
  // An `error` event without a listener ends the process. The pool discards the broken connection,
  // and any query on it rejects, so the event itself needs no handling.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  })
  return { db, pool }
}

/** Parses `bigint` as a number, `timestamptz` as an ISO string and `date` as YYYY-MM-DD. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { INT8, DATE, TIMESTAMPTZ } = pg.types.builtins
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (value: string) => Date
  const parsers = new pg.TypeOverrides()
  parsers.setTypeParser(INT8, Number)
  parsers.setTypeParser(DATE, (value) => value)
  parsers.setTypeParser(TIMESTAMPTZ, (value) => parseTimestamp(value).toISOString())
  return parsers
}
