import {
  sql,
  type CompiledQuery,
  type Kysely,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely'
import type pg from 'pg'
import type { Tables } from './tables'

const statementNamesByText = new Map<string, string>()

/**
 * Executes `query` as a named statement, which each connection parses and plans only once.
 *
 * - Connections keep every statement, so the text of `query` must have a bounded number of forms.
 * - One plan serves all users, so it must not depend on the size of a library.
 * - `query` must list its columns: `*` fails once a migration has added one.
 */
export async function executePrepared<Row>(
  db: Kysely<Tables>,
  query: { compile(db: Kysely<Tables>): CompiledQuery<Row> },
): Promise<Row[]> {
  const compiledQuery = query.compile(db)
  if (!statementNamesByText.has(compiledQuery.sql)) {
    statementNamesByText.set(compiledQuery.sql, `statement_${statementNamesByText.size}`)
  }
  const { rows } = await db.executeQuery(compiledQuery)
  return rows
}

/**
 * Hides `id` from the planner. PostgreSQL plans a statement again at each execution for as long as
 * the values of its parameters promise a cheaper plan.
 */
export function createOpaqueId(id: string): RawBuilder<string> {
  return sql`(select ${id}::uuid)`
}

/** Adapts `pool` for Kysely, which has no way of its own to name a statement. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect()
      const sendQuery = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ name: statementNamesByText.get(text), text, values })
      return {
        // The other overload takes a cursor, and the dialect is configured without one.
        query: sendQuery as PostgresPoolClient['query'],
        release: (shouldDestroy) => client.release(shouldDestroy),
      }
    },
    end: () => pool.end(),
  }
}
