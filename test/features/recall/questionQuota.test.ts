import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import type { TestUser } from '../../harness/createTestUser'
import { test } from '../../harness/test'

const ONE_QUESTION_A_DAY = { planLimits: { free: { maxMemories: null, maxQuestionsPerDay: 1 } } }

async function getAskStatus(user: TestUser, id?: string) {
  return (await user.request('POST', '/v1/ask', { id, text: 'Where is the tent?' })).status
}

test('a free user gets 20 of 25 concurrent questions', async ({ harness }) => {
  const user = await harness.createUser({ plan: 'free' })

  const statuses = await Promise.all(Array.from({ length: 25 }, () => getAskStatus(user)))

  expect(statuses.sort()).toEqual([...Array(20).fill(200), ...Array(5).fill(429)])
})

test('a paid user has the limit of the paid plan', async ({ createHarness }) => {
  const harness = await createHarness(ONE_QUESTION_A_DAY)
  const user = await harness.createUser({ plan: 'paid' })

  expect([await getAskStatus(user), await getAskStatus(user)]).toEqual([200, 200])
})

test('a paid user gets 200 questions a day by default', async ({ harness }) => {
  const user = await harness.createUser({ plan: 'paid' })
  // The first question opens the quota period.
  await getAskStatus(user)
  await harness.services.db.updateTable('users').set({ questionsToday: 199 }).execute()

  expect([await getAskStatus(user), await getAskStatus(user)]).toEqual([200, 429])
})

test('the quota resets at local midnight', async ({ createHarness }) => {
  const harness = await createHarness(ONE_QUESTION_A_DAY)
  const user = await harness.createUser({ timeZone: 'America/Denver' })
  await getAskStatus(user)

  for (const date of ['2027-01-08', '2027-01-09']) {
    await harness.setTime(`${date}T06:59:59Z`)
    expect(await getAskStatus(user)).toBe(429)
    await harness.setTime(`${date}T07:00:00Z`)
    expect(await getAskStatus(user)).toBe(200)
  }
})

test('moving to a zone where it is tomorrow does not reset the quota', async ({
  createHarness,
}) => {
  const harness = await createHarness(ONE_QUESTION_A_DAY)
  const user = await harness.createUser({ timeZone: 'UTC' })
  await getAskStatus(user)

  await user.pushMutation('account.update', { timeZone: 'Pacific/Auckland' })

  expect(await getAskStatus(user)).toBe(429)
})

test('moving to a zone that is near midnight does not shorten the next day', async ({
  createHarness,
}) => {
  const harness = await createHarness(ONE_QUESTION_A_DAY)
  const user = await harness.createUser({ timeZone: 'UTC' })
  await getAskStatus(user)
  await harness.setTime('2027-01-08T00:00:00Z')
  await user.pushMutation('account.update', { timeZone: 'Atlantic/Azores' })
  expect(await getAskStatus(user)).toBe(200)

  await harness.setTime('2027-01-08T01:00:00Z')

  expect(await getAskStatus(user)).toBe(429)
})

test('a repeated question id is charged and stored once', async ({ harness }) => {
  const user = await harness.createUser()
  const id = randomUUID()

  expect(await Promise.all([getAskStatus(user, id), getAskStatus(user, id)])).toEqual([200, 200])

  expect(await user.pullAll()).toMatchObject({
    account: { questionsToday: 1 },
    questions: [{ id }],
  })
})

test('an invalid question is rejected and not charged', async ({ harness }) => {
  const user = await harness.createUser()

  for (const text of [' ', 'x'.repeat(501), 'a\0b']) {
    expect(await user.request('POST', '/v1/ask', { text })).toMatchObject({
      status: 400,
      body: { code: 'invalid_input' },
    })
  }
  expect((await user.pullAll()).account.questionsToday).toBe(0)
})

test('the device reports the limit instead of answering locally', async ({ createHarness }) => {
  const harness = await createHarness(ONE_QUESTION_A_DAY)
  const device = await (await harness.createUser()).createDevice()
  await device.ask.askQuestion('Where is the tent?')

  await expect(device.ask.askQuestion('Where is the tent?')).rejects.toMatchObject({
    code: 'question_limit_reached',
  })
})
