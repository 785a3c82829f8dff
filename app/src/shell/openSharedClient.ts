import type { Client } from '@memory-companion/client/client'
import { createClient } from '@memory-companion/client/createClient'
import type { Platform } from '@memory-companion/client/platform'
import { Mutex } from 'async-mutex'

interface SharedClient {
  client: Client
  references: Set<Client>
}

const mutex = new Mutex()
const sharedClientByPlatform = new WeakMap<Platform, SharedClient>()

/**
 * Returns a reference to the one client of `platform`, which closes with its last reference. The
 * screens and the background task must share it, as expo-sqlite has one connection for each database.
 */
export function openSharedClient(platform: Platform): Promise<Client> {
  return mutex.runExclusive(async () => {
    const { client, references } = sharedClientByPlatform.get(platform) ?? {
      client: await createClient(platform),
      references: new Set<Client>(),
    }
    const reference: Client = { ...client, close: () => mutex.runExclusive(releaseReference) }

    async function releaseReference(): Promise<void> {
      const wasLastReference = references.delete(reference) && references.size === 0
      if (!wasLastReference) return
      sharedClientByPlatform.delete(platform)
      await client.close()
    }

    references.add(reference)
    sharedClientByPlatform.set(platform, { client, references })
    return reference
  })
}
