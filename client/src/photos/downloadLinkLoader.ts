import { MAX_MEDIA_LINKS_PER_REQUEST } from '@memory-companion/domain/photo'
import { Mutex } from 'async-mutex'
import type { CoreContext } from '../libraryContext'
import { requestMediaLinks, type MediaLinks } from './requestMediaLinks'

interface LinkBatch {
  memoryIds: Set<string>
  response: Promise<Map<string, MediaLinks>>
}

/**
 * Returns a function that loads a memory's download links. One request runs at a time, and the ids
 * that arrive meanwhile share the next. Links are never cached, because they expire.
 */
export function createDownloadLinkLoader({
  api,
  closeSignal,
}: CoreContext): (memoryId: string) => Promise<MediaLinks | undefined> {
  const mutex = new Mutex()
  let openBatch: LinkBatch | null = null

  function createBatch(): LinkBatch {
    const memoryIds = new Set<string>()
    const response = mutex.runExclusive(() => {
      if (openBatch?.memoryIds === memoryIds) openBatch = null
      return requestMediaLinks(api, 'download', [...memoryIds], closeSignal)
    })
    return { memoryIds, response }
  }

  return async (memoryId) => {
    if (!openBatch || openBatch.memoryIds.size >= MAX_MEDIA_LINKS_PER_REQUEST) {
      openBatch = createBatch()
    }
    openBatch.memoryIds.add(memoryId)
    return (await openBatch.response).get(memoryId)
  }
}
