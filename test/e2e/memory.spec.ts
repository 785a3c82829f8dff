import {
  deleteOpenMemory,
  getButton,
  getField,
  getMemoryButton,
  getVisibleText,
  selectMemoryAction,
  submitTag,
} from './support/memoryActions'
import { expect, test } from './support/test'

const NOTE = 'Garage remote in blue drawer'

test('acceptance check 11: delete memory', async ({ signedInPage: page, user }) => {
  await user.saveMemory({ text: NOTE, photo: {} })
  await getButton(page, /^Ask anything/).click()
  await getField(page, 'Question').fill('Where is the garage remote?')
  await getButton(page, 'Send').click()
  await getMemoryButton(page, NOTE).click()

  await deleteOpenMemory(page)

  await getField(page, 'Question').fill('Where did I put the garage remote?')
  await getButton(page, 'Send').click()
  await expect(getVisibleText(page, /find a saved memory about that/)).toBeVisible()
  await expect(getVisibleText(page, /blue drawer/)).toHaveCount(0)

  await getButton(page, 'Back').click()
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()

  await getButton(page, 'Browse').click()
  await expect(getVisibleText(page, 'No photos yet')).toBeVisible()

  await getButton(page, 'Back').click()
  await getButton(page, 'Search').click()
  await page.getByRole('searchbox').fill('garage')
  await expect(getVisibleText(page, 'No memories found')).toBeVisible()
})

test('Undo restores a deleted memory', async ({ signedInPage: page, user }) => {
  await user.saveMemory({ text: NOTE })
  await getMemoryButton(page, NOTE).click()
  await deleteOpenMemory(page)
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()

  await getButton(page, 'Undo').click()

  await expect(getMemoryButton(page, NOTE)).toBeVisible()
})

test('a deletion offline syncs after reconnecting', async ({
  signedInPage: page,
  context,
  user,
}) => {
  await user.saveMemory({ text: NOTE })
  await getMemoryButton(page, NOTE).click()
  await context.setOffline(true)

  await deleteOpenMemory(page)
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()
  await expect(getVisibleText(page, 'Offline – showing saved results only')).toBeVisible()

  await context.setOffline(false)
  await expect.poll(user.pullAll).toMatchObject({ memories: [{ deletedAt: expect.any(String) }] })
})

test('a memory moves to a collection', async ({ signedInPage: page, user }) => {
  const device = await user.createDevice()
  const collectionId = await device.collections.createCollection('House')
  await device.memories.saveMemory({ text: NOTE })
  await device.sync.syncNow()
  await getMemoryButton(page, NOTE).click()

  await selectMemoryAction(page, 'Move to collection')
  await page.getByRole('radio', { name: 'House' }).click()

  await expect.poll(user.pullAll).toMatchObject({ memories: [{ collectionId }] })
})

test('"Moved it" saves a memory that replaces this one', async ({ signedInPage: page, user }) => {
  const replacedId = await user.saveMemory({ text: NOTE })
  await getMemoryButton(page, NOTE).click()

  await getButton(page, 'Moved it').click()
  await expect(getField(page, 'Text')).toHaveValue(NOTE)
  await getField(page, 'Text').fill('On the hook by the door')
  await getButton(page, 'Save Memory').click()
  await getButton(page, /^On the hook by the door.* · /).click()

  await expect(getMemoryButton(page, NOTE)).toContainText('Earlier')
  const { memories } = await user.pullAll()
  expect(memories).toContainEqual(expect.objectContaining({ replacesId: replacedId }))
})

test('pressing a tag searches for it', async ({ signedInPage: page, user }) => {
  await user.saveMemory({ text: NOTE, tags: ['gadgets'] })
  await getMemoryButton(page, NOTE).click()

  await getButton(page, 'Search for gadgets').click()

  await expect(page.getByRole('searchbox')).toHaveValue('gadgets')
  await expect(getMemoryButton(page, NOTE)).toBeVisible()
})

test.describe('tag limits', () => {
  test('a tag is stored once, in lower case', async ({ signedInPage: page, user }) => {
    await user.saveMemory({ text: NOTE, tags: ['keys'], keepFromAi: true })
    await getMemoryButton(page, NOTE).click()

    await submitTag(page, '#KEYS')
    await submitTag(page, 'Hallway')

    await expect(getButton(page, /^Search for/)).toHaveText(['keys', 'hallway'])
  })

  test('a tag over 30 characters gets a plain error', async ({ signedInPage: page, user }) => {
    await user.saveMemory({ text: NOTE })
    await getMemoryButton(page, NOTE).click()

    await submitTag(page, 'a'.repeat(31))

    await expect(page.getByRole('alert')).toHaveText(/at most 30 characters/)
    await expect(getField(page, 'Tag')).toHaveValue('a'.repeat(31))
  })

  test('an eleventh tag cannot be added', async ({ signedInPage: page, user }) => {
    await user.saveMemory({
      text: NOTE,
      tags: Array.from({ length: 10 }, (_, index) => `tag ${index}`),
    })
    await getMemoryButton(page, NOTE).click()

    await getButton(page, 'Add tag').click()

    await expect(getVisibleText(page, 'A memory can have up to 10 tags.')).toBeVisible()
    await expect(getField(page, 'Tag')).toBeHidden()
  })
})
