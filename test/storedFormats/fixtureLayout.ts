import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { TestDevice } from '../harness/device/createTestDevice'
import { createNodeDatabaseStore } from '../harness/device/nodeDatabaseStore'
import { createNodeFileStore } from '../harness/device/nodeFileStore'

/** Has one subdirectory for each release whose stored data must stay readable. */
export const FIXTURES_DIRECTORY = fileURLToPath(
  new URL('../fixtures/storedFormats', import.meta.url),
)
export const FIXTURE_EMAIL = 'fixture@example.com'
/** Signs the session that a fixture's device has stored. */
export const FIXTURE_TOKEN_SECRET = 'the-token-secret-of-the-stored-format-fixtures'

export function getFixturePaths(directory: string) {
  return {
    serverDump: join(directory, 'server.sql'),
    media: join(directory, 'media'),
    deviceDatabases: join(directory, 'device/databases'),
    deviceFiles: join(directory, 'device/files'),
    deviceSecrets: join(directory, 'device/secrets.json'),
    exportArchive: join(directory, 'export.zip'),
  }
}

/** Restarts `device` on the fixture's storage. Its secrets are read from and written to `secrets`. */
export async function mountDeviceStorage(
  device: TestDevice,
  directory: string,
  secrets: Record<string, string>,
) {
  const paths = getFixturePaths(directory)
  device.platform.databases = createNodeDatabaseStore(paths.deviceDatabases)
  device.platform.files = createNodeFileStore(paths.deviceFiles, device.network.fetch)
  device.platform.secrets = {
    getSecret: async (key) => secrets[key] ?? null,
    setSecret: async (key, value) => void (secrets[key] = value),
    deleteSecret: async (key) => void delete secrets[key],
  }
  await device.restart()
}
