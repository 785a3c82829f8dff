import { connectDatabase } from '@memory-companion/server/db/connectDatabase'
import { migrateDatabase } from '@memory-companion/server/db/migrateDatabase'
import { getErrorCode } from '../startup/getErrorCode'
import { connectCluster } from './connectCluster'
import { createOwnershipError, SQL_STATE } from './databaseErrors'
import { getDatabaseName } from './databaseUrl'

/** Creates the database if it is missing, migrates it, and returns the URL that reaches it. */
export async function prepareDatabase(databaseUrl: string): Promise<string> {
  const name = getDatabaseName(databaseUrl)
  const cluster = await connectCluster(databaseUrl)
  try {
    if (!(await cluster.hasDatabase(name))) await cluster.createDatabase(name)
  } finally {
    await cluster.close()
  }
  const resolvedUrl = cluster.getDatabaseUrl(name)
  await applyMigrations(resolvedUrl)
  return resolvedUrl
}

export async function applyMigrations(databaseUrl: string): Promise<void> {
  const connection = connectDatabase(databaseUrl)
  try {
    await migrateDatabase(connection)
  } catch (error) {
    if (getErrorCode(error) === SQL_STATE.insufficientPrivilege)
      throw createOwnershipError(databaseUrl)
    throw error
  } finally {
    await connection.pool.end()
  }
}
