import { readFile } from 'node:fs/promises'
import { tesseractReader } from '@memory-companion/adapters/photoText/tesseractReader'
import { expect } from 'vitest'
import { createPhotoFiles } from '../harness/createPhoto'
import { test } from '../harness/test'

const { signal } = new AbortController()

// The fixtures are stored as pixels, because rendered text depends on the installed fonts.
function readFixture(fileName: string) {
  return readFile(new URL(`../fixtures/${fileName}`, import.meta.url))
}

test('an uncaptioned photo of a router label answers "what\'s the wifi password?"', async ({
  createHarness,
}) => {
  const harness = await createHarness({ photoTextReader: tesseractReader })
  const user = await harness.createUser({ memoryCount: 3 })
  const id = await user.saveMemory({ photo: { image: await readFixture('routerLabel.jpg') } })
  await harness.runUntilIdle()

  const { body } = await user.request('POST', '/v1/ask', { text: "what's the wifi password?" })

  expect(body).toMatchObject({
    answer: expect.stringContaining('maple-otter-4821'),
    citedMemoryIds: [id],
  })
})

test.for([
  ['de', 'Schlüssel für die Straße'],
  ['es', 'Contraseña del buzón'],
  ['fr', 'Reçu de la crèche'],
] as const)('the model for %s reads "%s"', async ([language, expectedLine]) => {
  const image = await readFixture('accentedText.jpg')

  expect(await tesseractReader.readLines(image, language, signal)).toContain(expectedLine)
})

test('the border and logo of a label are not read as text', async () => {
  const image = await readFixture('routerLabel.jpg')

  expect(await tesseractReader.readLines(image, 'en', signal)).toContain('Norlink AX3000')
})

test('a photo without text has no lines', async () => {
  const { full } = await createPhotoFiles()

  expect(await tesseractReader.readLines(full, 'en', signal)).toEqual([])
})

test('bytes that are not an image are rejected', async () => {
  await expect(tesseractReader.readLines(new Uint8Array(100), 'en', signal)).rejects.toThrow(
    'Tesseract failed',
  )
})

test('the signal aborts reading', async () => {
  const controller = new AbortController()
  const lines = tesseractReader.readLines(
    await readFixture('accentedText.jpg'),
    'en',
    controller.signal,
  )

  controller.abort()

  await expect(lines).rejects.toMatchObject({ name: 'AbortError' })
})
