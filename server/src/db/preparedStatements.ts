import { sql, type CompiledQuery, type Kysely, type RawBuilder } from 'kysely'
import type { Tables } from './tables'

type Database = Kysely<Tables>

/** An SQL expression for each of `Values`. */
export type Expressions<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> }

export type Statement<Values, Row> = (db: Database, values: Values) => Promise<Row[]>

/** A parameter of a compiled query whose value is supplied at each execution. */
class Placeholder {
  constructor(readonly name: string) {}
}

const PLACEHOLDERS = new Proxy({}, { get: (_, name: string) => sql.val(new Placeholder(name)) })

const statementNamesByText = new Map<string, string>()

/**
 * Defines a statement that Kysely compiles once, and that each connection parses and plans once.
 * `buildQuery` receives a placeholder for each of `Values`.
 *
 * - Connections keep every statement, so define a bounded number of them.
 * - One plan serves all users, so it must not depend on the size of a library.
 * - The query must list the columns of a table: `*` fails once a migration has added one.
 */
export function defineStatement<Values, Row>(
  buildQuery: (
    parameters: Expressions<Values>,
    db: Database,
  ) => { compile(db: Database): CompiledQuery<Row> },
): Statement<Values, Row> {
  let template: CompiledQuery<Row> | undefined

  function compileTemplate(db: Database): CompiledQuery<Row> {
    const query = buildQuery(PLACEHOLDERS as Expressions<Values>, db).compile(db)
    if (!statementNamesByText.has(query.sql)) {
      statementNamesByText.set(query.sql, `statement_${statementNamesByText.size}`)
    }
    return query
  }

  return async (db, values) => {
    template ??= compileTemplate(db)
    const parameters = template.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    )
    const { rows } = await db.executeQuery<Row>({ ...template, parameters })
    return rows
  }
}

/** Returns undefined unless `text` is that of a defined statement. */
export function getStatementName(text: string): string | undefined {
  return statementNamesByText.get(text)
}

/**
 * Hides `id` from the planner, which then plans for an average user. It would otherwise plan a
 * prepared statement again at each execution, and scan all rows of a user that its statistics lack.
 */
export function createOpaqueId(id: string | RawBuilder<string | null>): RawBuilder<string> {
  return sql`(select ${id}::uuid)`
}
