import { expect } from 'vitest'
import { test } from '../../harness/test'
import { createScenario, PROVIDER_NAME, UNRELATED_TEXT } from './createScenario'

const createExternalScenario: typeof createScenario = async (createHarness) => {
  const scenario = await createScenario(createHarness)
  scenario.harness.ai.externalName = PROVIDER_NAME
  return scenario
}

test('no memory is sent before consent', async ({ createHarness }) => {
  const { saveMemory, embedTexts } = await createExternalScenario(createHarness)

  await saveMemory()

  expect(embedTexts).not.toHaveBeenCalled()
})

test('a grant embeds the existing memories', async ({ createHarness }) => {
  const { harness, saveMemory, setConsent, searchIds } = await createExternalScenario(createHarness)
  const id = await saveMemory()

  await setConsent(true)
  await harness.runUntilIdle()

  expect(await searchIds('torch')).toEqual([id])
})

test('a withdrawal deletes the vectors immediately', async ({ createHarness }) => {
  const { saveMemory, setConsent, listVectors } = await createExternalScenario(createHarness)
  await setConsent(true)
  await saveMemory()

  await setConsent(false)

  expect(await listVectors()).toEqual([])
})

test('a withdrawal during the request discards its result', async ({ createHarness }) => {
  const { saveMemory, setConsent, listVectors, interceptNextRequest } =
    await createExternalScenario(createHarness)
  await setConsent(true)
  interceptNextRequest(() => setConsent(false))

  await saveMemory()

  expect(await listVectors()).toEqual([])
})

test('a grant after a withdrawal embeds the memories again', async ({ createHarness }) => {
  const { harness, saveMemory, setConsent, searchIds } = await createExternalScenario(createHarness)
  await setConsent(true)
  const id = await saveMemory()
  await setConsent(false)

  await setConsent(true)
  await harness.runUntilIdle()

  expect(await searchIds('torch')).toEqual([id])
})

test('no query goes to a provider that the consent does not name', async ({ createHarness }) => {
  const { harness, saveMemory, setConsent, searchIds, askQuestion, embedTexts } =
    await createExternalScenario(createHarness)
  await setConsent(true)
  await saveMemory()
  harness.ai.externalName = 'Another AI'
  embedTexts.mockClear()

  await searchIds('torch')
  await askQuestion()

  expect(embedTexts).not.toHaveBeenCalled()
})

test('a memory kept from AI is not sent', async ({ createHarness }) => {
  const { saveMemory, embedTexts } = await createScenario(createHarness)

  await saveMemory({ keepFromAi: true })

  expect(embedTexts).not.toHaveBeenCalled()
})

test('keeping a memory from AI deletes its vector immediately', async ({ createHarness }) => {
  const { user, saveMemory, listVectors } = await createScenario(createHarness)

  await user.pushMutation('memory.edit', { id: await saveMemory(), changes: { keepFromAi: true } })

  expect(await listVectors()).toEqual([])
})

test('a search that finds a memory kept from AI is not sent', async ({ createHarness }) => {
  const { saveMemory, searchIds, listSentTexts } = await createScenario(createHarness)
  await saveMemory({ text: UNRELATED_TEXT })
  await saveMemory({ keepFromAi: true })

  await searchIds('flashlight')

  expect(listSentTexts()).not.toContain('flashlight')
})

test('a question that a memory kept from AI answers is not sent', async ({ createHarness }) => {
  const { saveMemory, askQuestion, listSentTexts } = await createScenario(createHarness)
  await saveMemory({ text: UNRELATED_TEXT })
  await saveMemory({ keepFromAi: true })

  await askQuestion('Where is the flashlight?')

  expect(listSentTexts()).not.toContain('Where is the flashlight?')
})
