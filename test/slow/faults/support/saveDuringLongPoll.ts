import type { ApiSession } from '@memory-companion/dev/api/apiSession'
import { getSuccessBody } from '@memory-companion/dev/api/sendApiRequest'
import { MAX_PULL_WAIT_SECONDS } from '@memory-companion/domain/limits'
import type { PullResponse } from '@memory-companion/domain/sync'
import { saveMemory } from './memoryRequests'

/**
 * Saves a memory through `writer` while `reader` long-polls. `receivedIds` lacks `savedId` if the
 * notification is lost, because a poll that times out returns its initial, empty page.
 */
export async function saveDuringLongPoll(writer: ApiSession, reader: ApiSession) {
  async function pollChanges({ cursor }: PullResponse) {
    const query = new URLSearchParams({ cursor, wait: String(MAX_PULL_WAIT_SECONDS) }).toString()
    return getSuccessBody(await reader.request<PullResponse>('GET', `/v1/sync/pull?${query}`))
  }

  let previousPage = await reader.pullAll()
  const firstPoll = pollChanges(previousPage)
  // These round trips let the poll finish its initial read before the save.
  await reader.pullAll()
  await reader.pullAll()
  const savedId = await saveMemory(writer)

  let page = await firstPoll
  // A worker's write can end a poll before the save does.
  while (page.version > previousPage.version && !page.memories.some(({ id }) => id === savedId)) {
    previousPage = page
    page = await pollChanges(page)
  }
  return { savedId, receivedIds: page.memories.map(({ id }) => id) }
}
