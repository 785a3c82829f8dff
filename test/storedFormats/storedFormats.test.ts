import { readdirSync } from 'node:fs'
import { cp, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { migrateDatabase } from '@memory-companion/server/db/migrateDatabase'
import pg from 'pg'
import { describe, expect } from 'vitest'
import { createImporter } from '../features/import/importTest'
import type { Harness } from '../harness/createHarness'
import { test } from '../harness/test'
import {
  FIXTURE_EMAIL,
  FIXTURE_TOKEN_SECRET,
  FIXTURES_DIRECTORY,
  getFixturePaths,
  mountDeviceStorage,
} from './fixtureLayout'

const LIST_COLUMNS_SQL = `
  SELECT table_name, column_name, data_type, is_nullable, column_default
  FROM information_schema.columns WHERE table_schema = 'public' ORDER BY 1, 2`

describe.each(readdirSync(FIXTURES_DIRECTORY))('data stored by release %s', (fixtureName) => {
  const directory = join(FIXTURES_DIRECTORY, fixtureName)
  const paths = getFixturePaths(directory)

  /** Replaces the harness's database and photos with the fixture's, and migrates as a start does. */
  async function loadServerFixture(harness: Harness) {
    const client = new pg.Client(harness.databaseUrl)
    await client.connect()
    const dump = await readFile(paths.serverDump, 'utf8')
    await client
      .query(`DROP SCHEMA public, graphile_worker CASCADE; CREATE SCHEMA public; ${dump}`)
      .finally(() => client.end())
    await cp(paths.media, harness.mediaDirectory, { recursive: true })
    await migrateDatabase(harness.services)
  }

  async function openDeviceFixture(harness: Harness) {
    const copyDirectory = `${harness.mediaDirectory}-device`
    await cp(directory, copyDirectory, { recursive: true })
    const device = await harness.createSignedOutDevice()
    await mountDeviceStorage(
      device,
      copyDirectory,
      JSON.parse(await readFile(paths.deviceSecrets, 'utf8')),
    )
    return device
  }

  test('the server database migrates to the columns of a new one', async ({ harness }) => {
    const { rows: expectedColumns } = await harness.services.pool.query(LIST_COLUMNS_SQL)

    await loadServerFixture(harness)

    expect((await harness.services.pool.query(LIST_COLUMNS_SQL)).rows).toEqual(expectedColumns)
  })

  test('the server serves its library and finishes its jobs', async ({ harness }) => {
    await loadServerFixture(harness)

    await harness.runUntilIdle()

    const user = await harness.createUser({ email: FIXTURE_EMAIL })
    const device = await user.createDevice()
    const { body } = await user.request('POST', '/v1/search', { query: 'padlock' })
    expect(body.memories).toMatchObject([{ text: 'Shed padlock is 4417' }])
    expect(await device.photos.getPhotoUri(body.memories[0].id, 'full')).not.toBeNull()
    expect(await device.memories.listMemories()).toMatchObject([
      { aiState: 'done' },
      { aiState: 'done' },
    ])
    expect(await device.memories.listDeletedMemories()).toMatchObject([{ text: 'Old gate code' }])
    expect(await user.pullAll()).toMatchObject({
      account: { plan: 'paid', language: 'de' },
      collections: [{ name: 'Shed' }],
      reminders: [{ title: 'Oil the padlock' }],
      questions: [{ text: 'What is the shed padlock?' }],
    })
  })

  test('the device opens its library and its draft offline', async ({ harness }) => {
    const device = await openDeviceFixture(harness)
    device.network.disconnect()

    const [draft] = await device.drafts.listDrafts()

    expect(draft).toMatchObject({ text: 'Spare key' })
    expect(await device.photos.getPhotoUri(draft!.id, 'full')).not.toBeNull()
    expect((await device.ask.askQuestion('Where is the passport?')).answer).toContain('in the desk')
  })

  test('the device sends its pending outbox with its stored session', async ({ createHarness }) => {
    const harness = await createHarness({ config: { tokenSecret: FIXTURE_TOKEN_SECRET } })
    await loadServerFixture(harness)
    await openDeviceFixture(harness)

    await harness.runUntilIdle()

    const { memories, collections, reminders } = await (
      await harness.createUser({ email: FIXTURE_EMAIL })
    ).pullAll()
    expect(Object.fromEntries(memories.map((memory) => [memory.text, memory]))).toMatchObject({
      'Passport in the desk': { photoKey: expect.any(String), collectionId: expect.any(String) },
      'Shed padlock is 4417': { note: 'Turn it twice' },
      'Parked on level 3': { deletedAt: expect.any(String) },
    })
    expect(collections.map(({ name }) => name)).toContain('Travel')
    expect(reminders.map(({ title }) => title)).toContain('Renew the passport')
  })

  test('the export is imported', async ({ harness }) => {
    const { importFiles } = await createImporter(harness)

    const { summary } = await importFiles({ 'export.zip': await readFile(paths.exportArchive) })

    expect(summary).toMatchObject({
      memoryCount: 2,
      photoCount: 1,
      collectionCount: 1,
      reminderCount: 1,
      questionCount: 1,
      skipped: [],
    })
  })
})
