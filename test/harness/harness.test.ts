import { existsSync } from 'node:fs'
import { connectCluster } from '@memory-companion/dev/database/connectCluster'
import { getDatabaseName } from '@memory-companion/dev/database/databaseUrl'
import { loadSettings } from '@memory-companion/dev/startup/settings'
import { randomBytes } from 'node:crypto'
import { expect, onTestFinished } from 'vitest'
import {
  createScratchDatabase,
  dropOrphanedDatabases,
  SCRATCH_NAME_PREFIX,
} from './scratchDatabase'
import { test } from './test'

const { DATABASE_URL } = loadSettings()

async function openCluster() {
  const cluster = await connectCluster(DATABASE_URL)
  onTestFinished(cluster.close)
  return cluster
}

test('runUntilIdle delivers an organized photo memory to another device', async ({ harness }) => {
  const user = await harness.createUser()
  const [tablet, phone] = [await user.createDevice(), await user.createDevice()]
  const { id } = await phone.memories.saveMemory({ photo: await harness.createPhoto() })

  await harness.runUntilIdle()

  expect(await tablet.memories.getMemory(id)).toMatchObject({ aiState: 'done' })
  expect(await tablet.photos.getPhotoUri(id, 'full')).toMatch(/^file:/)
})

test('two harnesses share no data', async ({ harness, createHarness }) => {
  await harness.createUser({ email: 'ilse@example.com', memoryCount: 3 })

  const otherHarness = await createHarness()
  const user = await otherHarness.createUser({ email: 'ilse@example.com' })

  expect((await user.pullAll()).memories).toEqual([])
})

test('the next harness reuses the database of a closed one, without its data', async ({
  harness,
  createHarness,
}) => {
  const user = await harness.createUser({ memoryCount: 3 })
  await user.saveMemory({ text: 'Garage remote in blue drawer' })
  await user.request('POST', '/v1/ask', { text: 'Where is the garage remote?' })
  await harness.close()

  const nextHarness = await createHarness()

  expect(nextHarness.databaseUrl).toBe(harness.databaseUrl)
  expect(await nextHarness.services.db.selectFrom('users').selectAll().execute()).toEqual([])
})

test.for([
  'ALTER TABLE users ADD COLUMN extra text',
  'ALTER TABLE users ADD CHECK (false)',
  'ALTER TABLE memories DISABLE TRIGGER USER',
  'DELETE FROM kysely_migration',
])('a database is not reused after %s', async (statement, { harness, createHarness }) => {
  await harness.services.pool.query(statement)
  await harness.close()

  expect((await createHarness()).databaseUrl).not.toBe(harness.databaseUrl)
})

test('close removes the files', async ({ harness }) => {
  const user = await harness.createUser()
  await user.saveMemory({ photo: {} })

  await harness.close()

  expect(existsSync(harness.mediaDirectory)).toBe(false)
})

test('dropping a scratch database also drops its copies', async () => {
  const cluster = await openCluster()
  const database = await createScratchDatabase(DATABASE_URL)
  await cluster.createDatabase(`${database.name}_copy`, database.name)

  await database.drop()

  expect(await cluster.hasDatabase(database.name)).toBe(false)
  expect(await cluster.hasDatabase(`${database.name}_copy`)).toBe(false)
})

test('close throws after a 500 response', async ({ harness }) => {
  const user = await harness.createUser()
  await harness.services.pool.query('DROP TABLE collections CASCADE')
  await user.request('GET', '/v1/sync/pull')

  await expect(harness.close()).rejects.toMatchObject({
    cause: { message: 'GET /v1/sync/pull returned 500' },
  })
})

test('close throws after a job has thrown', async ({ harness }) => {
  await harness.services.pool.query("SELECT graphile_worker.add_job('organize', max_attempts => 1)")
  await harness.runUntilIdle()

  await expect(harness.close()).rejects.toThrow('Recorded 1 unexpected error')
})

test('close throws after a device has reported an error', async ({ harness }) => {
  const device = await harness.createSignedOutDevice()
  device.platform.reportError(new Error('Disk failure'))

  await expect(harness.close()).rejects.toMatchObject({ cause: { message: 'Disk failure' } })
})

test('an error that the test has taken does not fail it', async ({ harness }) => {
  const error = new Error('Disk failure')
  harness.reportError(error)

  expect(harness.takeErrors()).toEqual([error])
  await expect(harness.close()).resolves.toBeUndefined()
})

test('an orphaned scratch database is dropped, and one in use is kept', async ({ harness }) => {
  const cluster = await openCluster()
  const orphanName = `${SCRATCH_NAME_PREFIX}${randomBytes(8).toString('hex')}`
  await cluster.createDatabase(orphanName)

  await dropOrphanedDatabases(DATABASE_URL)

  expect(await cluster.hasDatabase(orphanName)).toBe(false)
  expect(await cluster.hasDatabase(getDatabaseName(harness.databaseUrl))).toBe(true)
})
