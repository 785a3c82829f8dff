import { cp, mkdir, readFile, rm } from 'node:fs/promises'
import { startNewEpoch } from '@memory-companion/server/recovery/startNewEpoch'
import sharp from 'sharp'
import type { Harness } from '../../harness/createHarness'
import { backUpDatabase, restoreDatabase } from '../../harness/databaseBackup'
import type { TestDevice } from '../../harness/device/createTestDevice'

/** Returns a function that restores the database and the photos, as docs/deploying.md describes. */
export async function createBackup({ services, mediaDirectory }: Harness) {
  const tables = await backUpDatabase(services.pool)
  const backupDirectory = `${mediaDirectory}-backup`
  await mkdir(mediaDirectory, { recursive: true })
  await cp(mediaDirectory, backupDirectory, { recursive: true })
  return async () => {
    await restoreDatabase(services.pool, tables)
    await rm(mediaDirectory, { recursive: true })
    await cp(backupDirectory, mediaDirectory, { recursive: true })
    await startNewEpoch(services)
  }
}

export async function createScenario(harness: Harness) {
  const user = await harness.createUser()
  return {
    user,
    phone: await user.createDevice(),
    tablet: await user.createDevice(),
    async signInAgain(device: TestDevice) {
      device.network.reconnect()
      await device.sync.syncNow()
      await device.signIn(user.email)
      await harness.runUntilIdle()
    },
  }
}

export async function readPhotoWidth(device: TestDevice, id: string) {
  const uri = await device.photos.getPhotoUri(id, 'full')
  return uri && (await sharp(await readFile(new URL(uri))).metadata()).width
}
