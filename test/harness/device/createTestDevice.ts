import { randomUUID } from 'node:crypto'
import { mkdir, rename } from 'node:fs/promises'
import { join } from 'node:path'
import type { Client } from '@memory-companion/client/client'
import { createClient } from '@memory-companion/client/createClient'
import type { Library } from '@memory-companion/client/library'
import type { Platform, SecretStore } from '@memory-companion/client/platform'
import type { Backend } from '@memory-companion/dev/startBackend'
import type { Language } from '@memory-companion/domain/account'
import type { Clock } from '@memory-companion/domain/clock'
import { readSignInMail } from '../signIn'
import { createNodeDatabaseStore } from './nodeDatabaseStore'
import { createNodeFileStore } from './nodeFileStore'
import { createTestNetwork, type TestNetwork } from './testNetwork'
import { createTestNotifier, type TestNotifier } from './testNotifier'

export interface DeviceOptions {
  timeZone?: string
  language?: Language
  /** Default: the server's clock. */
  clock?: Clock
}

interface DeviceControls {
  client: Client
  platform: Platform
  network: TestNetwork
  notifier: TestNotifier
  /** Signs in through the client, with the mailed code. */
  signIn(email: string): Promise<void>
  /**
   * Closes the client and opens a new one on the same storage. `moveDirectory` relocates that
   * storage in between, as an iOS update does.
   */
  restart(options?: { moveDirectory?: boolean }): Promise<void>
}

/** The `Library` members are those of the latest open library, and are absent before sign-in. */
export type TestDevice = DeviceControls & Library

interface DeviceHost
  extends Pick<Backend, 'url' | 'clock' | 'mail'>, Pick<Platform, 'reportError'> {
  directory: string
}

export async function createTestDevice(
  host: DeviceHost,
  { timeZone = 'UTC', language = 'en', clock = host.clock }: DeviceOptions = {},
): Promise<TestDevice> {
  const network = createTestNetwork()
  const notifier = createTestNotifier(clock)
  let directory = join(host.directory, randomUUID())
  await mkdir(directory, { recursive: true })

  const platform: Platform = {
    apiUrl: host.url,
    fetch: network.fetch,
    clock,
    ...createStores(directory, network),
    secrets: createMemorySecretStore(),
    network,
    notifier,
    generateUuid: randomUUID,
    getTimeZone: () => timeZone,
    getLanguage: () => language,
    reportError: host.reportError,
  }

  const device: DeviceControls = {
    client: await createClient(platform),
    platform,
    network,
    notifier,
    async signIn(email) {
      await device.client.auth.startEmailSignIn(email)
      await device.client.auth.verifyCode(readSignInMail(host.mail, email).code)
    },
    async restart({ moveDirectory = false } = {}) {
      await device.client.close()
      if (moveDirectory) await moveStorage()
      device.client = await createClient(platform)
      exposeLibrary(device)
    },
  }

  async function moveStorage(): Promise<void> {
    const previousDirectory = directory
    directory = join(host.directory, randomUUID())
    await rename(previousDirectory, directory)
    Object.assign(platform, createStores(directory, network))
  }

  exposeLibrary(device)
  return device as TestDevice
}

/** Copies the members of the client's library onto `device`, now and whenever it changes. */
function exposeLibrary(device: DeviceControls): void {
  const copyMembers = (): void => void Object.assign(device, device.client.getState().library)
  device.client.subscribe(copyMembers)
  copyMembers()
}

function createStores(
  directory: string,
  network: TestNetwork,
): Pick<Platform, 'databases' | 'files'> {
  return {
    databases: createNodeDatabaseStore(join(directory, 'databases')),
    files: createNodeFileStore(join(directory, 'files'), network.fetch),
  }
}

export function createMemorySecretStore(): SecretStore {
  const secrets = new Map<string, string>()
  return {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  }
}
