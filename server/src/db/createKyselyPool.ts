import type { PostgresPool, PostgresPoolClient, UnknownRow } from 'kysely'
import type pg from 'pg'
import { convertToCamelCase } from './columnNames'
import { getStatementName } from './preparedStatements'

/** Adapts `pool` for Kysely, which cannot name a statement. */
export function createKyselyPool(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => createKyselyClient(await pool.connect()),
    end: () => pool.end(),
  }
}

function createKyselyClient(client: pg.PoolClient): PostgresPoolClient {
  async function executeQuery(text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> {
    const query = { name: getStatementName(text), text, values, rowMode: 'array' as const }
    const result = await client.query(query)
    return { command: result.command, rowCount: result.rowCount, rows: createRows(result) }
  }

  return {
    // The other overload takes a cursor, and the dialect is configured without one.
    query: executeQuery as PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(shouldDestroy),
  }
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
