import { AppError } from '@memory-companion/domain/appError'
import { Mutex } from 'async-mutex'
import type { ChangeListener, ChangeTopic } from '../changeTopic'
import type { SqliteConnection, SqlValue } from '../platform'

// SQLite reports some failed writes to a full disk as SQLITE_IOERR, such as a short write on the web.
const STORAGE_FULL_MESSAGE = /database or disk is full|disk I\/O error/

export interface SqlReader {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>
}

export interface Transaction extends SqlReader {
  executeSql(sql: string, parameters?: SqlValue[]): Promise<void>
  /** Reports `topics` to the library's listeners after the commit. */
  markChanged(...topics: ChangeTopic[]): void
}

/**
 * Runs tasks one at a time, in call order, because a rollback on a shared connection would discard
 * a concurrent write. A task that awaits `runRead` or `runTransaction` therefore deadlocks.
 */
export interface LocalDatabase {
  runRead<Result>(task: (reader: SqlReader) => Promise<Result>): Promise<Result>
  runTransaction<Result>(task: (tx: Transaction) => Promise<Result>): Promise<Result>
  /** Closes the connection after the tasks that are already queued. */
  close(): Promise<void>
}

export function createLocalDatabase(
  connection: SqliteConnection,
  onChange: ChangeListener,
): LocalDatabase {
  const queue = new Mutex()
  const reader: SqlReader = {
    queryRows: (sql, parameters = []) => connection.executeQuery(sql, parameters),
  }
  let isClosed = false

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return queue.runExclusive(() => {
      if (isClosed) throw new AppError('unauthorized', 'The local database is closed')
      return task().catch(rethrowSqliteError)
    })
  }

  async function commitTask<Result>(task: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const changedTopics = new Set<ChangeTopic>()
    const tx: Transaction = {
      ...reader,
      async executeSql(sql, parameters) {
        await reader.queryRows(sql, parameters)
      },
      markChanged(...topics) {
        for (const topic of topics) changedTopics.add(topic)
      },
    }
    const result = await runAtomically(connection, () => task(tx))
    if (changedTopics.size > 0) onChange([...changedTopics])
    return result
  }

  return {
    runRead: (task) => enqueueTask(() => task(reader)),
    runTransaction: (task) => enqueueTask(() => commitTask(task)),
    close: () =>
      enqueueTask(() => {
        isClosed = true
        return connection.close()
      }),
  }
}

export async function runAtomically<Result>(
  connection: SqliteConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE')
  try {
    const result = await task()
    await connection.executeScript('COMMIT')
    return result
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as it may after SQLITE_FULL.
    await connection.executeScript('ROLLBACK').catch(() => undefined)
    throw error
  }
}

function rethrowSqliteError(error: unknown): never {
  if (error instanceof Error && STORAGE_FULL_MESSAGE.test(error.message)) {
    throw new AppError('storage_full', 'SQLite returned SQLITE_FULL or SQLITE_IOERR', {
      cause: error,
    })
  }
  throw error
}
