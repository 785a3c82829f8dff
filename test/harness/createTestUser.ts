import { randomUUID } from 'node:crypto'
import { createApiSession, type ApiSession } from '@memory-companion/dev/api/apiSession'
import type { ApiResponse } from '@memory-companion/dev/api/sendApiRequest'
import type { Backend } from '@memory-companion/dev/startBackend'
import type { AccountUpdate, Plan } from '@memory-companion/domain/account'
import { createMemory, type NewMemory } from '@memory-companion/domain/createMemory'
import { insertMemory } from '@memory-companion/server/memories/memoryRows'
import type { Services } from '@memory-companion/server/services'
import { withUserWrite } from '@memory-companion/server/sync/userWrite'
import { createPhotoFiles, type PhotoOptions } from './createPhoto'
import type { DeviceOptions, TestDevice } from './device/createTestDevice'
import { signIn } from './signIn'

export interface UserOptions extends Pick<AccountUpdate, 'language' | 'timeZone'> {
  email?: string
  plan?: Plan
  /** The number of organized text memories that the account starts with. */
  memoryCount?: number
}

export interface TestUser extends ApiSession {
  id: string
  email: string
  request<Body = any>(method: string, path: string, body?: unknown): Promise<ApiResponse<Body>>
  /** Saves through the API, uploads `photo` if given, and returns the id. Throws on rejection. */
  saveMemory(
    capture: Partial<NewMemory> & { photo?: Pick<PhotoOptions, 'image' | 'color'> },
  ): Promise<string>
  /** Returns a new device that is signed in and has synced once. */
  createDevice(options?: DeviceOptions): Promise<TestDevice>
}

interface UserHost extends Backend {
  createSignedOutDevice(options?: DeviceOptions): Promise<TestDevice>
}

export async function createTestUser(host: UserHost, options: UserOptions = {}): Promise<TestUser> {
  const { services, clock } = host
  const { email = `user-${randomUUID()}@example.com`, plan, memoryCount, ...locale } = options
  const session = await signIn(host, email, locale)
  const api = createApiSession(host.url, session)
  if (plan)
    await services.db.updateTable('users').set({ plan }).where('id', '=', session.userId).execute()
  if (memoryCount) await insertOrganizedMemories(services, session.userId, memoryCount)

  return {
    ...api,
    id: session.userId,
    email: session.email,
    async saveMemory({ photo, id = randomUUID(), ...fields }) {
      const defaults = { createdAt: clock.now().toISOString(), hasPhoto: photo !== undefined }
      const { error } = await api.pushMutation('memory.create', { id, ...defaults, ...fields })
      if (error) throw new Error(`memory.create was rejected with ${error}`)
      if (photo) await api.uploadPhoto(id, await createPhotoFiles(photo))
      return id
    },
    async createDevice(deviceOptions) {
      const device = await host.createSignedOutDevice({ ...locale, ...deviceOptions })
      await device.signIn(email)
      await device.sync.syncNow()
      return device
    },
  }
}

// One transaction and no jobs: a test at the free limit would otherwise take seconds.
async function insertOrganizedMemories(
  services: Services,
  userId: string,
  count: number,
): Promise<void> {
  await withUserWrite(services, userId, async (write) => {
    for (let index = 1; index <= count; index++) {
      const createdAt = new Date(Date.parse(write.now) - index * 60_000).toISOString()
      const memory = createMemory({ id: randomUUID(), createdAt, text: `Seeded note ${index}` })
      await insertMemory(write, { ...memory, aiState: 'done' })
    }
  })
}
