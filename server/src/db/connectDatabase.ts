import { CamelCasePlugin, Kysely, PostgresDialect, type KyselyPlugin } from 'kysely'
import pg from 'pg'
import { createKyselyPool } from './createKyselyPool'
import { parseTimestamp } from './parseTimestamp'
import type { Tables } from './tables'

const CONNECTION_TIMEOUT_MS = 10_000
const POOL_SIZE = 10

export type Database = Kysely<Tables>

export interface DatabaseConnection {
  db: Database
  /** The pool behind `db`. `pool.end()` closes both. */
  pool: pg.Pool
}

/** Creates a pool that connects at the first query. */
export function connectDatabase(url: string): DatabaseConnection {
  const pool = createPool({ connectionString: url, max: POOL_SIZE })
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createKyselyPool(pool) }),
    plugins: [createSnakeCasePlugin()],
  })
  return { db, pool }
}

export function createPool(options: Pick<pg.PoolConfig, 'connectionString' | 'max'>): pg.Pool {
  const pool = new pg.Pool({
    ...options,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
    // An overestimated cost triggers JIT compilation, which takes longer than any query here.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it, though typed as void.
    onConnect: (client) => client.query(`set jit = off; set time zone 'UTC'`),
  })
  // An `error` event without a listener ends the process. The pool discards the broken connection,
  // and any query on it rejects, so the event itself needs no handling.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  return pool
}

/** Converts the identifiers of a query. `createKyselyPool` converts those of its rows, faster. */
function createSnakeCasePlugin(): KyselyPlugin {
  const plugin = new CamelCasePlugin()
  return {
    transformQuery: (args) => plugin.transformQuery(args),
    transformResult: ({ result }) => Promise.resolve(result),
  }
}

/** Parses `bigint` as a number, `timestamptz` as an ISO string and `date` as YYYY-MM-DD. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { INT8, DATE, TIMESTAMPTZ } = pg.types.builtins
  const parsers = new pg.TypeOverrides()
  parsers.setTypeParser(INT8, Number)
  parsers.setTypeParser(DATE, (value) => value)
  parsers.setTypeParser(TIMESTAMPTZ, parseTimestamp)
  return parsers
}
