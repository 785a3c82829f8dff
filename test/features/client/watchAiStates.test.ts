import { watchAiStates } from '@memory-companion/client/memories/watchAiStates'
import { expect } from 'vitest'
import { test } from '../../harness/test'

test("a photo memory's transitions are reported in order", async ({ harness }) => {
  const device = await (await harness.createUser()).createDevice()
  const transitions: string[] = []
  watchAiStates(device, {
    onTransition: (transition) => transitions.push(transition),
    onError: harness.reportError,
  })

  await device.memories.saveMemory({ photo: await harness.createPhoto() })
  await harness.runUntilIdle()

  expect(transitions).toEqual(['pending->uploading', 'uploading->processing', 'processing->done'])
})
