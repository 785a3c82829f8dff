import type { Memory } from '@memory-companion/domain/memory'
import { getMemoryTime } from '../dates/getMemoryTime'
import { createFilterTerm } from '../memoryTerms'
import { createLookup } from '../ranking/createLookup'
import type { TermIndex } from '../termIndex'

const MAX_FORWARD_STEP_COUNT = 500
const MAX_BACKWARD_STEP_COUNT = 20
const MAX_REPLACEMENTS_PER_STEP = 100

/**
 * Adds to `memories`, which are about one thing, those that `replacesId` links to them. Returns
 * all newest first, except that a memory always precedes the one that it replaces.
 */
export async function followReplacements(index: TermIndex, memories: Memory[]): Promise<Memory[]> {
  const versionsById = new Map(memories.map((memory) => [memory.id, memory]))

  async function addLinkedVersions(
    findLinked: (versions: Memory[]) => Promise<Memory[]>,
    maxStepCount: number,
  ): Promise<void> {
    let frontier = memories
    for (let step = 0; step < maxStepCount && frontier.length > 0; step++) {
      frontier = (await findLinked(frontier)).filter(({ id }) => !versionsById.has(id))
      for (const memory of frontier) versionsById.set(memory.id, memory)
    }
  }

  await addLinkedVersions((versions) => findReplacements(index, versions), MAX_FORWARD_STEP_COUNT)
  await addLinkedVersions((versions) => findReplaced(index, versions), MAX_BACKWARD_STEP_COUNT)
  return sortVersions([...versionsById.values()])
}

function findReplacements(index: TermIndex, memories: Memory[]): Promise<Memory[]> {
  const indexTerms = memories.map(({ id }) => createFilterTerm('replaces', id))
  const memoryCount = memories.length
  return index.findMemories([
    createLookup([{ indexTerms, memoryCount }], memoryCount, MAX_REPLACEMENTS_PER_STEP),
  ])
}

async function findReplaced(index: TermIndex, memories: Memory[]): Promise<Memory[]> {
  const ids = memories.flatMap((memory) => memory.replacesId ?? [])
  return ids.length > 0 ? index.getMemories(ids) : []
}

/** A topological sort, because the clocks of two devices can disagree. */
function sortVersions(versions: Memory[]): Memory[] {
  const newestFirst = [...versions].sort(
    (first, second) => getMemoryTime(second) - getMemoryTime(first),
  )
  const visited = new Set<Memory>()
  const sorted: Memory[] = []

  function visitVersion(version: Memory): void {
    if (visited.has(version)) return
    visited.add(version)
    newestFirst.filter(({ replacesId }) => replacesId === version.id).forEach(visitVersion)
    sorted.push(version)
  }

  newestFirst.forEach(visitVersion)
  return sorted
}
