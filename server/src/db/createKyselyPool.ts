import { sql, type PostgresPool, type PostgresPoolClient, type UnknownRow } from 'kysely'
import type pg from 'pg'
import { convertToCamelCase } from './columnNames'
import { getStatementName } from './preparedStatements'

const BEGIN_SQL = 'begin; set local memory_companion.in_transaction = on'

/**
 * If `begin` fails, as on a cancel request, the statement that was sent with it commits on its own.
 * A first statement whose writes must never commit alone makes them conditional on this.
 */
export const IS_IN_TRANSACTION = sql<boolean>`
  current_setting('memory_companion.in_transaction', true) = 'on'`

/** Adapts `pool` for Kysely, which can neither name a statement nor pipeline two. */
export function createKyselyPool(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => createKyselyClient(await pool.connect()),
    end: () => pool.end(),
  }
}

function createKyselyClient(client: pg.PoolClient): PostgresPoolClient {
  let isBeginPending = false

  async function executeQuery(text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> {
    // `begin` is sent with the first statement of its transaction, which saves a round trip.
    if (text === 'begin') {
      isBeginPending = true
      return { rows: [] }
    }
    const needsBegin = isBeginPending
    isBeginPending = false
    const query = { name: getStatementName(text), text, values, rowMode: 'array' as const }
    const result = await (needsBegin ? sendAfterBegin(client, query) : client.query(query))
    return { command: result.command, rowCount: result.rowCount, rows: createRows(result) }
  }

  return {
    // The other overload takes a cursor, and the dialect is configured without one.
    query: executeQuery as PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(shouldDestroy),
  }
}

/** Sends `begin` and `query` in one socket write. `client` must be in pipeline mode. */
async function sendAfterBegin(
  client: pg.PoolClient,
  query: pg.QueryArrayConfig,
): Promise<pg.QueryArrayResult> {
  const socket = client.connection.stream
  socket.cork()
  const pendingResults = Promise.all([client.query(BEGIN_SQL), client.query(query)])
  socket.uncork()
  const [, result] = await pendingResults
  return result
}

/** Returns objects with camel-case keys. The result of several statements has no `fields`. */
function createRows({
  fields = [],
  rows = [],
}: Partial<pg.QueryArrayResult<unknown[]>>): UnknownRow[] {
  const keys = fields.map(({ name }) => convertToCamelCase(name))
  // V8 stores an object that gains many keys one by one as a hash table. A copy stays compact.
  const emptyRow: UnknownRow = Object.fromEntries(keys.map((key) => [key, null]))
  return rows.map((values) => {
    const row = { ...emptyRow }
    keys.forEach((key, index) => (row[key] = values[index]))
    return row
  })
}
