import {
  getButton,
  getField,
  getMemoryButton,
  getVisibleText,
  openCapture,
  saveNote,
  selectMemoryAction,
} from './support/memoryActions'
import { expect, test } from './support/test'

const NOTE = 'Garage remote in blue drawer'
// Unlike the bare text, this does not also match the row of the capture's draft.
const TILE_NAME = `${NOTE} Note ·`

test.describe('with an external provider', () => {
  test.beforeEach(({ harness }) => {
    harness.ai.externalName = 'Example AI'
  })

  test('allowing it organizes a memory that was saved before', async ({ signedInPage: page }) => {
    await saveNote(page, NOTE)
    await getMemoryButton(page, TILE_NAME).click()
    await expect(getVisibleText(page, 'No summary')).toBeVisible()

    await getButton(page, 'Review').click()
    await getButton(page.getByRole('dialog').filter({ hasText: 'Example AI' }), 'Allow').click()

    await expect(getVisibleText(page, 'Summary')).toBeVisible()
  })

  test('an answer given on Home can be changed in Settings', async ({ signedInPage: page }) => {
    await getButton(page, 'Review').click()
    await getButton(page, 'Allow').click()
    await expect(getVisibleText(page, 'Let AI help?')).toHaveCount(0)

    await getButton(page, 'Settings').click()
    await getButton(page, 'AI On, with Example AI').click()
    await getButton(page, 'Don’t allow').click()

    await expect(getButton(page, 'AI Off. Nothing goes to Example AI.')).toBeVisible()
  })
})

test('"Keep from AI" set at capture can be lifted on the memory screen', async ({
  signedInPage: page,
}) => {
  await openCapture(page)
  await getField(page, 'Text').fill(NOTE)
  await page.getByRole('switch', { name: 'Keep from AI' }).click()
  await getButton(page, 'Save Memory').click()
  await getMemoryButton(page, TILE_NAME).click()
  await expect(getVisibleText(page, 'Kept from AI')).toBeVisible()

  await selectMemoryAction(page, 'Stop keeping from AI')

  await expect(getVisibleText(page, 'Summary')).toBeVisible()
})

test('"Keep from AI" on the memory screen removes the summary and tags', async ({
  signedInPage: page,
  user,
}) => {
  await user.saveMemory({ text: NOTE })
  await getMemoryButton(page, NOTE).click()
  await expect(getVisibleText(page, 'Summary')).toBeVisible()

  await selectMemoryAction(page, 'Keep from AI')

  await expect(getVisibleText(page, 'Kept from AI')).toBeVisible()
  await expect
    .poll(() => user.pullAll())
    .toMatchObject({ memories: [{ aiSummary: null, tags: [] }] })
})

test('an answer reported offline reaches the server', async ({
  signedInPage: page,
  user,
  context,
}) => {
  await user.saveMemory({ text: NOTE })
  await expect(getMemoryButton(page, NOTE)).toBeVisible()
  await context.setOffline(true)
  await getButton(page, /^Ask/).click()
  await getField(page, 'Question').fill('Where is the garage remote?')
  await getButton(page, 'Send').click()

  await getButton(page, 'Report this answer').click()
  await page.getByRole('radio', { name: 'It’s out of date' }).click()
  await expect(getButton(page, 'Answer reported')).toBeVisible()
  await context.setOffline(false)

  await expect
    .poll(() => user.pullAll())
    .toMatchObject({ questions: [{ answer: NOTE, reportReason: 'outdated' }] })
})
