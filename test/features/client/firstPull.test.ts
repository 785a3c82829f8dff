import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'

const PAGE_SIZE = 500

/** The device has received the first of two pages. */
async function interruptFirstPull(harness: Harness) {
  const user = await harness.createUser({ plan: 'paid', memoryCount: PAGE_SIZE + 1 })
  const phone = await harness.createSignedOutDevice()
  await phone.signIn(user.email)
  const removeInterceptor = phone.network.intercept((request, forward) => {
    if (new URL(request.url).searchParams.has('cursor')) throw new TypeError('Request dropped')
    return forward()
  })
  await phone.sync.syncNow()
  removeInterceptor()
  return phone
}

test('an incomplete first pull reports its progress', async ({ harness }) => {
  const phone = await interruptFirstPull(harness)

  await expect
    .poll(() => phone.sync.getStatus().firstPullProgress)
    .toEqual({ pulledCount: PAGE_SIZE, totalCount: PAGE_SIZE + 1 })
})

test('the progress ends when the first pull completes', async ({ harness }) => {
  const phone = await interruptFirstPull(harness)

  await phone.sync.syncNow()

  expect(phone.sync.getStatus()).toMatchObject({ hasPulled: true, firstPullProgress: null })
  expect(await phone.memories.countMemories()).toBe(PAGE_SIZE + 1)
})
