import { randomBytes } from 'node:crypto'
import { connectCluster } from '@memory-companion/dev/database/connectCluster'
import { applyMigrations } from '@memory-companion/dev/database/prepareDatabase'
import { loadSettings } from '@memory-companion/dev/startup/settings'
import { readBaseline, resetDatabase, type DatabaseBaseline } from './resetDatabase'
import {
  createScratchDatabase,
  dropOrphanedDatabases,
  type ScratchDatabase,
} from './scratchDatabase'

interface TemplateCopy {
  url: string
  baseline: DatabaseBaseline
}

// DROP DATABASE forces a checkpoint, which takes up to seconds, so a process reuses its copies.
const idleCopies: TemplateCopy[] = []

/** Migrates once for a test run. The runner's workers inherit the database's name and copy it. */
export async function createTemplateDatabase(): Promise<ScratchDatabase> {
  const template = await createMigratedDatabase()
  process.env.HARNESS_TEMPLATE_DATABASE = template.name
  return template
}

/** Returns a migrated database without data, for exclusive use until `release`. */
export async function acquireDatabase(): Promise<{ url: string; release(): Promise<void> }> {
  const templateName = process.env.HARNESS_TEMPLATE_DATABASE
  if (!templateName) {
    const { url, drop } = await createMigratedDatabase()
    return { url, release: drop }
  }

  const copy = idleCopies.pop() ?? (await copyTemplate(templateName))
  return {
    url: copy.url,
    async release() {
      if (await resetDatabase(copy.url, copy.baseline)) idleCopies.push(copy)
    },
  }
}

async function createMigratedDatabase(): Promise<ScratchDatabase> {
  const { DATABASE_URL } = loadSettings()
  await dropOrphanedDatabases(DATABASE_URL)
  const database = await createScratchDatabase(DATABASE_URL)
  try {
    await applyMigrations(database.url)
  } catch (error) {
    await database.drop()
    throw error
  }
  return database
}

/** The copy is dropped with the template, because its name starts with `templateName`. */
async function copyTemplate(templateName: string): Promise<TemplateCopy> {
  const name = `${templateName}_${randomBytes(4).toString('hex')}`
  const cluster = await connectCluster(loadSettings().DATABASE_URL)
  try {
    await cluster.createDatabase(name, templateName)
    await cluster.client.query(`ALTER DATABASE ${name} SET synchronous_commit = off`)
  } finally {
    await cluster.close()
  }
  const url = cluster.getDatabaseUrl(name)
  return { url, baseline: await readBaseline(url) }
}
