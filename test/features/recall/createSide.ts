import { randomUUID } from 'node:crypto'
import { createMemory } from '@memory-companion/domain/createMemory'
import type { Memory } from '@memory-companion/domain/memory'
import type { Question } from '@memory-companion/domain/question'
import type { SearchRequest } from '@memory-companion/domain/search'
import { insertMemory } from '@memory-companion/server/memories/memoryRows'
import { withUserWrite } from '@memory-companion/server/sync/userWrite'
import type { Harness } from '../../harness/createHarness'
import type { UserOptions } from '../../harness/createTestUser'
import type { TestDevice } from '../../harness/device/createTestDevice'

export const SIDE_NAMES = ['server', 'offline device'] as const

interface Side {
  device: TestDevice
  /** The ids of the initial memories, in their order. */
  ids: string[]
  searchIds(query: string, filters?: Partial<SearchRequest>): Promise<string[]>
  askQuestion(text: string): Promise<Question>
}

/** Creates an account that has `memories`, and a device that uses the server or is offline. */
export async function createSide(
  harness: Harness,
  sideName: (typeof SIDE_NAMES)[number],
  memories: Partial<Memory>[],
  userOptions?: UserOptions,
): Promise<Side> {
  const user = await harness.createUser(userOptions)
  const ids: string[] = []
  await withUserWrite(harness.services, user.id, async (write) => {
    for (const { id = randomUUID(), createdAt = write.now, ...fields } of memories) {
      await insertMemory(write, { ...createMemory({ id, createdAt }), aiState: 'done', ...fields })
      ids.push(id)
    }
  })

  const device = await user.createDevice()
  if (sideName === 'offline device') device.network.disconnect()
  const searchMethod = sideName === 'server' ? 'searchServer' : 'searchLocal'
  return {
    device,
    ids,
    async searchIds(query, filters) {
      const results = await device.search[searchMethod]({ query, ...filters })
      return results.map((memory) => memory.id)
    },
    askQuestion: (text) => device.ask.askQuestion(text),
  }
}
