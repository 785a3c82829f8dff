import { hasErrorCode } from '@memory-companion/client/api/apiErrors'
import type { Memory } from '@memory-companion/domain/memory'
import { pickItem, type StepContext, type StepDefinitions } from './stepContext'

export const MEMORY_STEPS: StepDefinitions = {
  editNote: { weight: 7, run: withMemory(editNote) },
  editNoteOnTwoDevices: { weight: 2, run: withMemory(editNoteOnTwoDevices) },
  editAttributes: { weight: 2, run: withMemory(editAttributes) },
  deleteMemory: { weight: 6, run: withMemory(deleteMemory) },
  retryMemory: {
    weight: 1,
    run: withMemory(({ library }, { id }) => library.memories.retryMemory(id)),
  },
  restoreMemory: { weight: 3, run: restoreMemory },
  dismissConflict: { weight: 5, run: dismissConflict },
}

function withMemory(run: (context: StepContext, memory: Memory) => Promise<void>) {
  return async (context: StepContext) => {
    const memory = pickItem(await context.library.memories.listMemories(), context.target)
    if (memory) await run(context, memory)
  }
}

async function editNote({ library, expected }: StepContext, memory: Memory) {
  const note = expected.generateText()
  await library.memories.editMemory({ id: memory.id, changes: { note } })
  const { notes } = expected.getCapture(memory)
  notes.delete(memory.note ?? '')
  notes.add(note)
}

/** Independent edits rarely collide in a short history. */
async function editNoteOnTwoDevices(context: StepContext, { id }: Memory) {
  const devices = [context.device, pickItem(context.history.devices, context.deviceIndex + 1)!]
  if (devices.some(({ state }) => state.isSyncing)) return
  for (const device of devices) {
    await (await device.openLibrary()).sync.syncNow()
    const library = await device.openLibrary()
    const memory = await library.memories.getMemory(id)
    if (memory) await editNote({ ...context, library }, memory)
  }
  if (context.variant % 3 !== 0) return
  for (const device of devices) await (await device.openLibrary()).sync.syncNow()
}

async function editAttributes({ library, variant }: StepContext, { id, tags }: Memory) {
  const collection = pickItem(await library.collections.listCollections(), variant)
  await library.memories.editMemory({
    id,
    changes: { collectionId: collection?.id ?? null, keepFromAi: variant % 2 === 1 },
    addTags: [`tag${variant % 3}`],
    removeTags: tags.slice(0, 1),
  })
}

async function deleteMemory({ library, expected, deviceIndex }: StepContext, memory: Memory) {
  await library.memories.deleteMemory(memory.id)
  expected.getCapture(memory).deletionEvents.push({ type: 'delete', deviceIndex })
}

async function restoreMemory({ library, expected, target, deviceIndex }: StepContext) {
  const memory = pickItem(await library.memories.listDeletedMemories(), target)
  if (!memory) return
  try {
    await library.memories.restoreMemory(memory.id)
    expected.getCapture(memory).deletionEvents.push({ type: 'restore', deviceIndex })
  } catch (error) {
    if (!hasErrorCode(error, 'memory_limit_reached')) throw error
  }
}

async function dismissConflict({ library, expected }: StepContext) {
  const memories = await library.memories.listMemories()
  const memory = memories.find(({ conflicts }) => conflicts.length > 0)
  if (!memory?.conflicts[0]) return
  await library.memories.dismissConflict(memory.id, memory.conflicts[0])
  expected.getCapture(memory).notes.delete(memory.conflicts[0].value)
}
