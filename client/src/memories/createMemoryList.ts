import { createMemoryPreview, type MemoryPreview } from '@memory-companion/domain/memoryPreview'
import type { LocalDatabase, SqlReader } from '../db/localDatabase'
import type { MemoryFilter, MemoryList } from '../library'
import { selectMemoryChanges } from './memoryChangeLog'
import { selectMemoryPage } from './selectMemoryPage'

/** Parsing more rows at once would block the JavaScript thread for several frames. */
const MAX_ROWS_PER_QUERY = 200

interface ListState {
  /** Every matching memory from the newest down to the last element. */
  memories: MemoryPreview[]
  /** The last entry of the change log that `memories` reflects. */
  sequence: number
}

export function createMemoryList(db: LocalDatabase, filter: MemoryFilter): MemoryList {
  let state: ListState = { memories: [], sequence: 0 }

  async function readMemories(reader: SqlReader, count: number): Promise<MemoryPreview[]> {
    state = await applyChanges(reader, filter, state)
    if (state.memories.length > count)
      state = { ...state, memories: state.memories.slice(0, count) }
    while (state.memories.length < count) {
      const { memories } = state
      const limit = Math.min(count - memories.length, MAX_ROWS_PER_QUERY)
      const page = await selectMemoryPage(reader, { ...filter, before: memories.at(-1), limit })
      if (page.length > 0)
        state = { ...state, memories: [...memories, ...page.map(createMemoryPreview)] }
      if (page.length < limit) break
    }
    return state.memories
  }

  return { readMemories: (count) => db.runRead((reader) => readMemories(reader, count)) }
}

async function applyChanges(
  reader: SqlReader,
  filter: MemoryFilter,
  state: ListState,
): Promise<ListState> {
  const { lastSequence: sequence, memoryIds } = await selectMemoryChanges(reader, state.sequence)
  if (sequence === state.sequence) return state
  const oldestMemory = state.memories.at(-1)
  if (!memoryIds || !oldestMemory) return { memories: [], sequence }

  const changedIds = new Set(memoryIds)
  const changedMemories = await selectMemoryPage(reader, { ...filter, ids: [...changedIds] })
  const memories = [
    // An older memory would leave a gap. It is read with its page.
    ...changedMemories
      .filter((memory) => compareNewestFirst(memory, oldestMemory) <= 0)
      .map(createMemoryPreview),
    ...state.memories.filter(({ id }) => !changedIds.has(id)),
  ]
  return { memories: memories.sort(compareNewestFirst), sequence }
}

/** The order of `selectMemoryPage`. */
function compareNewestFirst(first: MemoryPreview, second: MemoryPreview): number {
  if (first.createdAt !== second.createdAt) return first.createdAt > second.createdAt ? -1 : 1
  if (first.id !== second.id) return first.id > second.id ? -1 : 1
  return 0
}
