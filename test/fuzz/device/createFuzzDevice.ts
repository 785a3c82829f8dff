import { createClient } from '@memory-companion/client/createClient'
import type { Platform } from '@memory-companion/client/platform'
import { createMemorySecretStore } from '../../harness/device/createTestDevice'
import { createTestNotifier } from '../../harness/device/testNotifier'
import { incrementCounter, type Counters } from '../counters'
import type { FuzzRequest, FuzzServer, Transport } from '../startFuzzServer'
import { createFaultyNetwork } from './faultyNetwork'
import { createMemoryDatabaseStore, createMemoryFileStore, SimulatedCrash } from './memoryStores'

interface DeviceHost {
  server: FuzzServer
  transport: Transport
  counters: Counters
  errors: unknown[]
}

export type FuzzDevice = Awaited<ReturnType<typeof createFuzzDevice>>

/** The real client on in-memory storage. Its ids are sequential, so that a history is repeatable. */
export async function createFuzzDevice(host: DeviceHost, index: number) {
  const { server, counters, errors } = host
  const state = { clockOffsetMs: 0, isSyncing: false }
  const network = createFaultyNetwork(host.transport, counters)
  const databases = createMemoryDatabaseStore()
  const files = new Map<string, Buffer>()
  const clock = {
    now: () => new Date(server.clock.now().getTime() + state.clockOffsetMs),
    setTimer: server.clock.setTimer,
  }
  let uuidCount = 0

  const platform: Platform = {
    apiUrl: server.url,
    async fetch(url, { method, headers, body, signal } = {}) {
      signal?.throwIfAborted()
      const response = await network.sendRequest({ url, method, headers, body } as FuzzRequest)
      // The client reads nothing else, and a real `Response` would add a stream to each request.
      return { status: response.status, text: async () => response.body.toString() } as Response
    },
    clock,
    databases,
    files: createMemoryFileStore(files, network.sendRequest),
    secrets: createMemorySecretStore(),
    network: { isOnline: async () => network.isOnline, subscribe: () => () => {} },
    notifier: createTestNotifier(clock),
    generateUuid: () =>
      `${String(++uuidCount).padStart(8, '0')}-000${index}-4000-8000-000000000000`,
    getTimeZone: () => 'UTC',
    getLanguage: () => 'en',
    reportError(error) {
      if (!(error instanceof SimulatedCrash)) errors.push(error)
    },
  }
  let client = await createClient(platform)

  return {
    index,
    state,
    clock,
    network,
    databases,
    files,
    isSignedIn: () => client.getState().library !== null,

    /** Signs in first if the device has no session. */
    async openLibrary() {
      if (!client.getState().library) {
        incrementCounter(counters, 'total sign-ins')
        network.isOnline = true
        const identityToken = `${platform.generateUuid()}.signature`
        await client.auth.signInWithIdentity({ provider: 'google', identityToken })
      }
      return client.getState().library!
    },

    async restart() {
      await client.close()
      databases.setStatementLimit(Infinity)
      client = await createClient(platform)
    },

    async close() {
      await client.close()
      await platform.notifier.clearAlerts()
      databases.closeDatabases()
    },
  }
}
