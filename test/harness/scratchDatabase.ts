import { randomBytes } from 'node:crypto'
import { connectCluster } from '@memory-companion/dev/database/connectCluster'

const NAME_PREFIX = 'memory_companion_scratch_'

export interface ScratchDatabase {
  name: string
  url: string
  drop(): Promise<void>
}

/**
 * Creates a database on the server of `databaseUrl`: empty, or a copy of `templateName`.
 * Until `drop`, a connection whose `application_name` is the database's name marks it as in use.
 */
export async function createScratchDatabase(
  databaseUrl: string,
  templateName?: string,
): Promise<ScratchDatabase> {
  const name = `${NAME_PREFIX}${randomBytes(8).toString('hex')}`
  const cluster = await connectCluster(databaseUrl)
  try {
    await cluster.client.query("SELECT set_config('application_name', $1, false)", [name])
    await cluster.createDatabase(name, templateName)
  } catch (error) {
    await cluster.close()
    throw error
  }
  return {
    name,
    url: cluster.getDatabaseUrl(name),
    drop: () => cluster.dropDatabase(name).finally(() => cluster.close()),
  }
}

/** Drops the scratch databases of killed processes. Those of concurrent runs are kept. */
export async function dropOrphanedDatabases(databaseUrl: string): Promise<void> {
  const cluster = await connectCluster(databaseUrl)
  try {
    const { rows } = await cluster.client.query<{ name: string }>(
      `SELECT d.datname AS name FROM pg_database d
       WHERE starts_with(d.datname, $1) AND pg_has_role(d.datdba, 'USAGE')
         AND NOT EXISTS (SELECT FROM pg_stat_activity WHERE application_name = d.datname)`,
      [NAME_PREFIX],
    )
    for (const { name } of rows) await cluster.dropDatabase(name)
  } finally {
    await cluster.close()
  }
}
