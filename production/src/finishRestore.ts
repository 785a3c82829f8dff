import { systemClock } from '@memory-companion/domain/clock'
import { connectDatabase } from '@memory-companion/server/db/connectDatabase'
import { migrateDatabase } from '@memory-companion/server/db/migrateDatabase'
import { startNewEpoch } from '@memory-companion/server/recovery/startNewEpoch'
import { formatErrorChain } from './formatErrorChain'
import { coreSettingsSchema } from './settings/coreSettings'
import { loadEnvironment } from './settings/loadEnvironment'
import { parseSettingGroups } from './settings/parseSettingGroups'

try {
  await finishRestore()
} catch (error) {
  console.error(`The restore is not finished: ${formatErrorChain(error)}`)
  process.exit(1)
}

async function finishRestore(): Promise<void> {
  const groups = { core: coreSettingsSchema.pick({ DATABASE_URL: true }) }
  const { core } = parseSettingGroups(groups, loadEnvironment())
  const connection = connectDatabase(core.DATABASE_URL)
  await migrateDatabase(connection)
  const sessionCount = await startNewEpoch({ db: connection.db, clock: systemClock })
  await connection.pool.end()
  console.log(`Changed the sync epoch and revoked ${sessionCount} session(s).`)
}
