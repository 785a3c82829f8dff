import { PURGE_DELAY_MS } from '@memory-companion/domain/limits'
import { expect, vi } from 'vitest'
import { test } from '../../harness/test'

const MARKER = 'zebrafinch'
const TEXT = 'Safe combination is in the blue drawer'

test('no field or tag of a kept memory reaches the provider', async ({ harness }) => {
  const phone = await (await harness.createUser()).createDevice()
  const organizeSpy = vi.spyOn(harness.ai, 'organize')
  const askSpy = vi.spyOn(harness.ai, 'ask')
  await phone.memories.saveMemory({
    text: `Garage alarm word is ${MARKER}`,
    note: MARKER,
    placeName: MARKER,
    personName: MARKER,
    detail: MARKER,
    tags: [MARKER],
    photo: await harness.createPhoto(),
    keepFromAi: true,
  })
  await harness.runUntilIdle()

  await phone.memories.saveMemory({ text: 'Garage remote in blue drawer' })
  await harness.runUntilIdle()
  await phone.ask.askQuestion('Where is the garage remote?')

  expect(organizeSpy.mock.calls.map(([image]) => image)).toEqual([null])
  expect(askSpy).toHaveBeenCalledOnce()
  expect(JSON.stringify([organizeSpy.mock.calls, askSpy.mock.calls])).not.toContain(MARKER)
})

test('a kept memory that is superseded is listed as earlier but not sent', async ({ harness }) => {
  const user = await harness.createUser()
  const askSpy = vi.spyOn(harness.ai, 'ask')
  const replacesId = await user.saveMemory({
    text: `Passport in the ${MARKER} box`,
    createdAt: '2026-03-02T12:00:00Z',
    keepFromAi: true,
  })
  await user.saveMemory({ text: 'Moved passport to the red suitcase', replacesId })

  const { body } = await user.request('POST', '/v1/ask', { text: 'Where is my passport?' })

  expect(body.earlierMemoryIds).toEqual([replacesId])
  expect(JSON.stringify(askSpy.mock.calls)).not.toContain(MARKER)
})

test("keeping a memory removes AI's summary, tags and kind, but not the user's tags", async ({
  harness,
}) => {
  const phone = await (await harness.createUser()).createDevice()
  const { id } = await phone.memories.saveMemory({ text: TEXT, tags: ['private'] })
  await harness.runUntilIdle()

  await phone.memories.editMemory({ id, changes: { keepFromAi: true } })
  await harness.runUntilIdle()

  expect(await phone.memories.getMemory(id)).toMatchObject({
    aiState: 'done',
    aiSummary: null,
    tags: ['private'],
    kind: 'note',
  })
})

test('a result that arrives after the memory was kept is discarded', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory({ text: TEXT })
  vi.spyOn(harness.ai, 'organize').mockImplementationOnce(async () => {
    await user.pushMutation('memory.edit', { id, changes: { keepFromAi: true } })
    return { summary: 'A safe', tags: ['safe'] }
  })

  await harness.runUntilIdle()

  expect((await user.pullAll()).memories).toMatchObject([
    { aiState: 'done', aiSummary: null, tags: [] },
  ])
})

test('a memory is organized once it is no longer kept', async ({ harness }) => {
  const phone = await (await harness.createUser()).createDevice()
  const { id } = await phone.memories.saveMemory({ text: TEXT, keepFromAi: true })
  await harness.runUntilIdle()

  await phone.memories.editMemory({ id, changes: { keepFromAi: false } })
  await harness.runUntilIdle()

  expect(await phone.memories.getMemory(id)).toMatchObject({ aiSummary: expect.any(String) })
})

test('text typed into a kept memory that was purged becomes a kept draft', async ({ harness }) => {
  const phone = await (await harness.createUser()).createDevice()
  const { id } = await phone.memories.saveMemory({ text: TEXT, keepFromAi: true })
  await phone.memories.deleteMemory(id)
  await harness.runUntilIdle()
  await harness.advanceTime(PURGE_DELAY_MS)
  await harness.runUntilIdle()

  await expect(phone.memories.editMemory({ id, changes: { text: MARKER } })).rejects.toThrow()

  expect(await phone.drafts.listDrafts()).toMatchObject([{ text: MARKER, keepFromAi: true }])
})
