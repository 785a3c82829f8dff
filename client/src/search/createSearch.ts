import type { Memory } from '@memory-companion/domain/memory'
import {
  searchRequestSchema,
  searchResponseSchema,
  type SearchRequest,
} from '@memory-companion/domain/search'
import { findMemoryHistory, type MemoryHistory } from '@memory-companion/recall/findMemoryHistory'
import { searchMemories } from '@memory-companion/recall/searchMemories'
import type { SqlReader } from '../db/localDatabase'
import type { LibraryContext } from '../libraryContext'
import { selectMemories } from '../memories/memoryQueries'
import { createLocalTermIndex } from './localTermIndex'
import { parseRequest } from './parseRequest'

export interface Search {
  searchLocal(request: SearchRequest): Promise<Memory[]>
  searchServer(request: SearchRequest): Promise<Memory[]>
  /** Returns the other memories about the same thing, from the local library. */
  getMemoryHistory(memoryId: string): Promise<MemoryHistory>
}

export function createSearch({ db, api, platform, closeSignal }: LibraryContext): Search {
  return {
    async searchLocal(input) {
      const request = parseRequest(searchRequestSchema, input)
      return db.runRead((reader) =>
        searchMemories(createLocalTermIndex(reader), request, platform.getTimeZone()),
      )
    },

    async searchServer(request) {
      const { memories } = await api.sendRequest({
        method: 'POST',
        path: '/v1/search',
        body: request,
        responseSchema: searchResponseSchema,
        signal: closeSignal,
      })
      return db.runRead((reader) => applyLocalChanges(reader, memories))
    },

    getMemoryHistory(memoryId) {
      // A history takes a dozen queries. Each is its own task, so the screen's other reads interleave.
      const index = createLocalTermIndex({
        queryRows: (sql, parameters) => db.runRead((reader) => reader.queryRows(sql, parameters)),
      })
      return findMemoryHistory(index, memoryId)
    },
  }
}

/** The server has not seen the edits and deletions that are still in the outbox. */
async function applyLocalChanges(reader: SqlReader, serverMemories: Memory[]): Promise<Memory[]> {
  const localMemories = await selectMemories(
    reader,
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(serverMemories.map((memory) => memory.id))],
  )
  const localMemoriesById = new Map(localMemories.map((memory) => [memory.id, memory]))
  return serverMemories
    .map((memory) => localMemoriesById.get(memory.id) ?? memory)
    .filter((memory) => !memory.deletedAt)
}
