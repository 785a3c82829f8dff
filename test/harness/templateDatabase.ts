import { applyMigrations } from '@memory-companion/dev/database/prepareDatabase'
import { loadSettings } from '@memory-companion/dev/startup/settings'
import {
  createScratchDatabase,
  dropOrphanedDatabases,
  type ScratchDatabase,
} from './scratchDatabase'

/** Migrates one database for a test run. The runner's workers inherit its name and copy it. */
export async function createTemplateDatabase(): Promise<ScratchDatabase> {
  const { DATABASE_URL } = loadSettings()
  await dropOrphanedDatabases(DATABASE_URL)
  const template = await createScratchDatabase(DATABASE_URL)
  try {
    await applyMigrations(template.url)
  } catch (error) {
    await template.drop()
    throw error
  }
  process.env.HARNESS_TEMPLATE_DATABASE = template.name
  return template
}

export function getTemplateDatabaseName(): string | undefined {
  return process.env.HARNESS_TEMPLATE_DATABASE
}
