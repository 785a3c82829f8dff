import { randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'
import type { TestUser } from '../harness/createTestUser'
import {
  getButton,
  getField,
  getMemoryButton,
  getVisibleText,
  selectMemoryAction,
} from './support/memoryActions'
import { expect, test } from './support/test'

const NOTE = 'Garage remote in blue drawer'

async function saveCollection(user: TestUser, name: string) {
  const id = randomUUID()
  await user.pushMutation('collection.create', { id, name, createdAt: new Date().toISOString() })
  return id
}

async function openCollection(page: Page, name: string) {
  await getButton(page, 'Collections').click()
  await getButton(page, new RegExp(`^${name} \\d`)).click()
}

test('a tile shows its count and cover', async ({ signedInPage: page, user }) => {
  const collectionId = await saveCollection(user, 'House')
  await user.saveMemory({ text: NOTE, collectionId })
  await user.saveMemory({ photo: {}, collectionId })

  await getButton(page, 'Collections').click()

  await expect(getButton(page, 'House 2 memories').locator('img')).toBeVisible()
})

test('a collection created and filled offline syncs later', async ({
  signedInPage: page,
  user,
  context,
}) => {
  await user.saveMemory({ text: NOTE })
  await expect(getMemoryButton(page, NOTE)).toBeVisible()
  await context.setOffline(true)

  await getButton(page, 'Collections').click()
  await getButton(page, 'New collection').last().click()
  await getField(page, 'Collection name').fill('House')
  await getButton(page, 'Create').click()
  await getButton(page, 'Add memories').click()
  await page.getByRole('checkbox', { name: NOTE }).click()
  await getButton(page, 'Done').click()
  await expect(getMemoryButton(page, NOTE)).toBeVisible()
  await context.setOffline(false)

  await expect
    .poll(() => user.pullAll())
    .toMatchObject({
      collections: [{ name: 'House' }],
      memories: [{ collectionId: expect.any(String) }],
    })
})

test('moving a memory updates both counts', async ({ signedInPage: page, user }) => {
  await saveCollection(user, 'Car')
  await user.saveMemory({ text: NOTE, collectionId: await saveCollection(user, 'House') })
  await openCollection(page, 'Car')

  await getButton(page, 'Add memories').click()
  await page.getByRole('checkbox', { name: 'House' }).click()
  await getButton(page, 'Done').click()
  await expect(getMemoryButton(page, NOTE)).toBeVisible()
  await getButton(page, 'Back').click()

  await expect(getButton(page, 'Car 1 memory')).toBeVisible()
  await expect(getButton(page, 'House 0 memories')).toBeVisible()
})

test('a new name may have 60 characters but not 61', async ({ signedInPage: page, user }) => {
  await saveCollection(user, 'House')
  await openCollection(page, 'House')
  await selectMemoryAction(page, 'Rename')

  await getField(page, 'Collection name').fill('x'.repeat(61))
  await getButton(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText('at most 60 characters')
  await getField(page, 'Collection name').fill('x'.repeat(60))
  await getButton(page, 'Save').click()

  await expect(page.getByRole('heading', { name: 'x'.repeat(60) })).toBeInViewport({ ratio: 1 })
})

test('deleting a collection keeps its memories', async ({ signedInPage: page, user }) => {
  await user.saveMemory({ text: NOTE, collectionId: await saveCollection(user, 'House') })
  await openCollection(page, 'House')

  await selectMemoryAction(page, 'Delete')
  await getButton(
    page.getByRole('dialog').filter({ hasText: 'Its memories are kept' }),
    'Delete',
  ).click()

  await expect(getVisibleText(page, 'No collections yet')).toBeVisible()
  await getButton(page, 'Home').click()
  await expect(getMemoryButton(page, NOTE)).toBeVisible()
})

test('an open collection says when another device deletes it', async ({
  signedInPage: page,
  user,
}) => {
  const id = await saveCollection(user, 'House')
  await openCollection(page, 'House')

  await user.pushMutation('collection.delete', { id })

  await expect(getVisibleText(page, 'This collection isn’t here')).toBeVisible()
})
