import { Logger, runMigrations } from 'graphile-worker'
import { Migrator } from 'kysely'
import type { DatabaseConnection } from './connectDatabase'
import { up as migrateCore } from './migrations/001_core'
import { up as migrateAuth } from './migrations/002_auth'
import { up as migrateRecall } from './migrations/003_recall'
import { up as migrateReminders } from './migrations/004_reminders'
import { up as migrateConsentAndReports } from './migrations/005_consent_and_reports'
import { up as migrateIdentitiesAndDeletion } from './migrations/006_identities_and_deletion'
import { up as migrateSubscriptions } from './migrations/007_subscriptions'
import { up as migratePhotoText } from './migrations/008_photo_text'
import { up as migrateEmbeddings } from './migrations/009_embeddings'
import { up as migrateBulkIntake } from './migrations/010_bulk_intake'
import { up as migrateImports } from './migrations/011_imports'
import { up as migrateRecovery } from './migrations/012_recovery'
import { up as migrateTermVectors } from './migrations/013_term_vectors'

const MIGRATIONS = {
  '001_core': { up: migrateCore },
  '002_auth': { up: migrateAuth },
  '003_recall': { up: migrateRecall },
  '004_reminders': { up: migrateReminders },
  '005_consent_and_reports': { up: migrateConsentAndReports },
  '006_identities_and_deletion': { up: migrateIdentitiesAndDeletion },
  '007_subscriptions': { up: migrateSubscriptions },
  '008_photo_text': { up: migratePhotoText },
  '009_embeddings': { up: migrateEmbeddings },
  '010_bulk_intake': { up: migrateBulkIntake },
  '011_imports': { up: migrateImports },
  '012_recovery': { up: migrateRecovery },
  '013_term_vectors': { up: migrateTermVectors },
}

/** Applies the pending migrations of the job queue and of the application. */
export async function migrateDatabase({ db, pool }: DatabaseConnection): Promise<void> {
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) })

  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (error) throw error as Error
}
