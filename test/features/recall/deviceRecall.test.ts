import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'

const TEXT = 'Garage remote in blue drawer'
const QUESTION = 'Where did I put the garage remote?'

async function createDeviceWithUnsyncedMemory(harness: Harness) {
  const device = await (await harness.createUser()).createDevice()
  const { id } = await device.memories.saveMemory({ text: TEXT })
  return { device, id }
}

test('pending changes are pushed before the server is asked', async ({ harness }) => {
  const { device, id } = await createDeviceWithUnsyncedMemory(harness)

  expect(await device.ask.askQuestion(QUESTION)).toMatchObject({
    answerType: 'generated',
    citedMemoryIds: [id],
  })
})

test('an offline answer stays in the history after a restart and a sync', async ({ harness }) => {
  const { device } = await createDeviceWithUnsyncedMemory(harness)
  device.network.disconnect()
  await device.ask.askQuestion(QUESTION)

  await device.restart()
  device.network.reconnect()
  await harness.runUntilIdle()

  expect(await device.ask.listQuestions()).toMatchObject([{ text: QUESTION, answer: TEXT }])
})

test('a question whose response is lost is answered locally and listed once', async ({
  harness,
}) => {
  const { device } = await createDeviceWithUnsyncedMemory(harness)
  device.network.intercept(async (request, forward) => {
    const response = await forward()
    if (request.url.endsWith('/v1/ask')) throw new TypeError('Connection reset')
    return response
  })

  expect(await device.ask.askQuestion(QUESTION)).toMatchObject({
    answer: TEXT,
    answerType: 'quoted',
  })
  await harness.runUntilIdle()

  expect(await device.ask.listQuestions()).toHaveLength(1)
})

test("the server's results omit a memory whose deletion is not pushed yet", async ({ harness }) => {
  const { device, id } = await createDeviceWithUnsyncedMemory(harness)
  await harness.runUntilIdle()

  await device.memories.deleteMemory(id)

  expect(await device.search.searchServer({ query: 'garage' })).toEqual([])
})

test('a replacement is in the history of its memory before any sync', async ({ harness }) => {
  const { device, id } = await createDeviceWithUnsyncedMemory(harness)

  await device.memories.saveMemory({ text: 'Hall table', replacesId: id })

  expect(await device.search.getMemoryHistory(id)).toMatchObject({
    earlier: [],
    later: [{ text: 'Hall table' }],
  })
})
