import { runDueJobs } from '@memory-companion/server/jobs/runDueJobs'
import type { Services } from '@memory-companion/server/services'
import type { TestDevice } from './device/createTestDevice'

const MAX_PASS_COUNT = 50

/** Alternates sync on `devices` with the due jobs, until one pass changes nothing on the server. */
export async function runUntilIdle(services: Services, devices: TestDevice[]): Promise<void> {
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    const versionSumBefore = await sumUserVersions(services)
    for (const device of devices) await device.client.getState().library?.sync.syncNow()
    const jobCount = await runDueJobs(services)
    if (jobCount === 0 && versionSumBefore === (await sumUserVersions(services))) return
  }
  throw new Error(`Sync and jobs are not idle after ${MAX_PASS_COUNT} passes`)
}

async function sumUserVersions({ db }: Services): Promise<number> {
  const users = await db.selectFrom('users').select('version').execute()
  return users.reduce((sum, user) => sum + user.version, 0)
}
