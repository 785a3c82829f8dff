import { randomBytes } from 'node:crypto'
import { connectCluster } from '@memory-companion/dev/database/connectCluster'

export const SCRATCH_NAME_PREFIX = 'memory_companion_scratchdb_'

export interface ScratchDatabase {
  name: string
  url: string
  /** Drops every database whose name starts with `name`. */
  drop(): Promise<void>
}

/**
 * Creates an empty database on the server of `databaseUrl`. Until `drop`, a connection whose
 * `application_name` is `name` marks the databases that start with `name` as in use.
 */
export async function createScratchDatabase(databaseUrl: string): Promise<ScratchDatabase> {
  const name = `${SCRATCH_NAME_PREFIX}${randomBytes(8).toString('hex')}`
  const cluster = await connectCluster(databaseUrl)
  try {
    await cluster.client.query("SELECT set_config('application_name', $1, false)", [name])
    await cluster.createDatabase(name)
  } catch (error) {
    await cluster.close()
    throw error
  }

  async function dropDatabases(): Promise<void> {
    const { rows } = await cluster.client.query<{ datname: string }>(
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [name],
    )
    for (const { datname } of rows) await cluster.dropDatabase(datname)
  }

  return {
    name,
    url: cluster.getDatabaseUrl(name),
    drop: () => dropDatabases().finally(cluster.close),
  }
}

/** Drops the scratch databases of killed processes. Those of concurrent runs are kept. */
export async function dropOrphanedDatabases(databaseUrl: string): Promise<void> {
  const cluster = await connectCluster(databaseUrl)
  try {
    const { rows } = await cluster.client.query<{ datname: string }>(
      `SELECT d.datname FROM pg_database d
       WHERE starts_with(d.datname, $1) AND pg_has_role(d.datdba, 'USAGE') AND NOT EXISTS (
         SELECT FROM pg_stat_activity
         WHERE starts_with(application_name, $1) AND starts_with(d.datname, application_name)
       )`,
      [SCRATCH_NAME_PREFIX],
    )
    for (const { datname } of rows) await cluster.dropDatabase(datname)
  } finally {
    await cluster.close()
  }
}
