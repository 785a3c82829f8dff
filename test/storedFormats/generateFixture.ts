import { execFileSync } from 'node:child_process'
import { cp, mkdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { populateAccount } from '../features/account/populateAccount'
import { createHarness, type Harness } from '../harness/createHarness'
import type { TestDevice } from '../harness/device/createTestDevice'
import {
  FIXTURE_EMAIL,
  FIXTURE_TOKEN_SECRET,
  FIXTURES_DIRECTORY,
  getFixturePaths,
  mountDeviceStorage,
} from './fixtureLayout'

// psql's own commands, comments, and settings that only some PostgreSQL versions have.
const UNPORTABLE_LINE_PATTERN = /^(\\(un)?restrict .*|--.*|SET \w+_timeout = 0;)\n+/gm

const [fixtureName = ''] = process.argv.slice(2)
if (!/^\w[\w.-]*$/.test(fixtureName)) {
  console.error('Usage: npm run fixtures -- RELEASE_NAME')
  process.exit(2)
}

const outputDirectory = join(FIXTURES_DIRECTORY, fixtureName)
const fixtureHarness = await createHarness({ config: { tokenSecret: FIXTURE_TOKEN_SECRET } })
await generateFixture(fixtureHarness, outputDirectory).finally(fixtureHarness.close)
console.log(`Wrote ${outputDirectory}`)

async function generateFixture(harness: Harness, directory: string) {
  const paths = getFixturePaths(directory)
  await rm(directory, { recursive: true, force: true })
  await mkdir(directory, { recursive: true })

  const user = await harness.createUser({ email: FIXTURE_EMAIL, language: 'de' })
  const receipt = harness.store.createPurchase('plus_monthly', user.id)
  await user.request('POST', '/v1/billing/receipts', { store: 'appStore', receipt })
  const { memoryId } = await populateAccount(harness, user)
  await user.pushMutation('memory.delete', { id: await user.saveMemory({ text: 'Old gate code' }) })
  const parkingId = await user.saveMemory({ text: 'Parked on level 3' })

  const secrets = {}
  const device = await harness.createSignedOutDevice()
  await mountDeviceStorage(device, directory, secrets)
  await device.signIn(FIXTURE_EMAIL)
  await device.sync.syncNow()
  await addPendingChanges(harness, device, { editedId: memoryId, deletedId: parkingId })
  await device.client.close()
  await writeFile(paths.deviceSecrets, `${JSON.stringify(secrets, null, 2)}\n`)

  const { body: link } = await user.request('GET', '/v1/account/export-link')
  await writeFile(paths.exportArchive, Buffer.from(await (await fetch(link.url)).arrayBuffer()))
  await writeFile(paths.serverDump, dumpDatabase(harness.databaseUrl))
  await cp(harness.mediaDirectory, paths.media, { recursive: true })
}

async function addPendingChanges(
  harness: Harness,
  device: TestDevice,
  { editedId, deletedId }: { editedId: string; deletedId: string },
) {
  const collectionId = await device.collections.createCollection('Travel')
  const photo = await harness.createPhoto({ color: 'red' })
  const { id } = await device.memories.saveMemory({
    text: 'Passport in the desk',
    collectionId,
    photo,
  })
  await device.reminders.createReminder({ title: 'Renew the passport', memoryId: id })
  await device.memories.editMemory({ id: editedId, changes: { note: 'Turn it twice' } })
  await device.memories.deleteMemory(deletedId)

  const draftId = device.drafts.generateDraftId()
  await device.drafts.saveDraft(draftId, { text: 'Spare key' })
  await device.drafts.attachPhoto(draftId, await harness.createPhoto({ color: 'blue' }))
}

/** Returns plain SQL, which loads without psql. */
function dumpDatabase(databaseUrl: string) {
  const programPath = join(process.env.POSTGRES_BIN_DIR ?? '', 'pg_dump')
  const options = ['--column-inserts', '--no-owner', '--no-privileges', '--no-comments']
  const dump = execFileSync(programPath, [...options, databaseUrl], { encoding: 'utf8' })
  return dump.replace(UNPORTABLE_LINE_PATTERN, '')
}
