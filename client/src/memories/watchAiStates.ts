import type { AiState } from '@memory-companion/domain/memory'
import type { AiStateTransition } from '@memory-companion/domain/monitoring'
import type { Library } from '../library'

// Bounds the cost of a change at any library size.
const WATCHED_MEMORY_COUNT = 20

interface AiStateListener {
  onTransition(transition: AiStateTransition): void
  onError(error: unknown): void
}

/** Reports each `aiState` change of the newest memories. Returns a function that stops watching. */
export function watchAiStates(
  library: Pick<Library, 'memories' | 'subscribe'>,
  listener: AiStateListener,
): () => void {
  let statesByMemoryId = new Map<string, AiState>()

  async function compareStates(): Promise<void> {
    const memories = await library.memories.listMemories({ limit: WATCHED_MEMORY_COUNT })
    for (const { id, aiState } of memories) {
      const previousState = statesByMemoryId.get(id) ?? aiState
      if (previousState !== aiState) listener.onTransition(`${previousState}->${aiState}`)
    }
    statesByMemoryId = new Map(memories.map(({ id, aiState }) => [id, aiState]))
  }

  compareStates().catch(listener.onError)
  return library.subscribe((topics) => {
    if (topics.includes('memories')) compareStates().catch(listener.onError)
  })
}
