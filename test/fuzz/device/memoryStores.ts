import type { DatabaseStore, FileStore, SqlValue } from '@memory-companion/client/platform'
import { AppError } from '@memory-companion/domain/appError'
import sqlite from 'node-sqlite3-wasm'
import { encodeNumberedPhoto } from '../numberedPhotos'
import type { FuzzRequest, Transport } from '../startFuzzServer'

export class SimulatedCrash extends Error {}

/** In-memory SQLite databases that outlive their connections, as files do. */
export function createMemoryDatabaseStore() {
  const databasesByName = new Map<string, ReturnType<typeof createMemoryDatabase>>()
  let remainingStatementCount = Infinity

  function countStatement() {
    remainingStatementCount -= 1
    if (remainingStatementCount < 0) throw new SimulatedCrash()
  }

  const store: DatabaseStore = {
    async openDatabase(name) {
      const database = databasesByName.get(name) ?? createMemoryDatabase()
      databasesByName.set(name, database)
      database.rollBackTransaction()
      return {
        async executeScript(sql) {
          countStatement()
          database.executeScript(sql)
        },
        async executeQuery<Row>(sql: string, parameters: SqlValue[]) {
          countStatement()
          return database.executeQuery(sql, parameters) as Row[]
        },
        close: async () => {},
      }
    },
    async deleteDatabase(name) {
      databasesByName.get(name)?.close()
      databasesByName.delete(name)
    },
  }

  return {
    ...store,
    /** No statement after the next `statementCount` has any effect, as after a kill. */
    setStatementLimit: (statementCount: number) => void (remainingStatementCount = statementCount),
    hasCrashed: () => remainingStatementCount < 0,
    closeDatabases: () => databasesByName.forEach((database) => database.close()),
  }
}

/** Caches its statements, because compiling them is most of SQLite's time here. */
function createMemoryDatabase() {
  const database = new sqlite.Database()
  const statementsBySql = new Map<string, sqlite.Statement>()
  return {
    executeScript: (sql: string) => database.exec(sql),
    executeQuery(sql: string, parameters: SqlValue[]) {
      const statement = statementsBySql.get(sql) ?? database.prepare(sql)
      statementsBySql.set(sql, statement)
      return statement.all(parameters)
    },
    rollBackTransaction() {
      if (database.inTransaction) database.exec('ROLLBACK')
    },
    close() {
      for (const statement of statementsBySql.values()) statement.finalize()
      database.close()
    },
  }
}

/** A file's URI is its path in `files`. */
export function createMemoryFileStore(files: Map<string, Buffer>, transport: Transport): FileStore {
  function transferFile(request: FuzzRequest) {
    return transport(request).catch((cause: unknown) => {
      throw new AppError('network_unavailable', 'File transfer received no response', { cause })
    })
  }

  return {
    importFile: async (uri, path) => void files.set(path, await encodeNumberedPhoto(uri)),
    getFileUri: async (path) => (files.has(path) ? path : null),
    deletePath: async (path) => void files.delete(path),
    deleteTemporaryFile: async () => {},
    deleteTemporaryFiles: async () => {},
    async uploadFile(path, url) {
      const body = files.get(path)
      if (!body) throw new Error(`No file exists at path ${path}`)
      const headers = { 'content-type': 'image/jpeg' }
      return (await transferFile({ method: 'PUT', url, headers, body })).status
    },
    async downloadFile(url, path) {
      const { status, body } = await transferFile({ method: 'GET', url })
      if (status !== 200) throw new AppError('service_unavailable', `Download returned ${status}`)
      files.set(path, body)
    },
  }
}
