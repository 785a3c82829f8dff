import { createExpoPushSender } from '@memory-companion/adapters/push/expoPushSender'
import { expect, onTestFinished } from 'vitest'
import {
  createPushScenario,
  DUE_AT,
  listDeviceTokens,
  runUntilTime,
} from '../features/reminders/reminderScenario'
import { test } from '../harness/test'
import { startExpoServer, type ExpoHandler } from '../loopback/startExpoServer'

const SEND_PATH = '/--/api/v2/push/send'
const DATA = { reminderId: '0c1f8a52-6f1e-4d0b-8a57-3b1c9d2e7f01', dueAt: DUE_AT }
const OK_TICKET = { status: 'ok', id: 'receipt-1' }

const buildMessage = (name: string) => ({
  token: `ExponentPushToken[${name}]`,
  title: 'Vet',
  body: 'It’s time.',
  data: DATA,
})
const buildError = (error: string) => ({ status: 'error', message: 'Failed', details: { error } })

async function startSender(handleRequest: ExpoHandler, timeoutMs?: number) {
  const { origin, requests, close } = await startExpoServer(handleRequest)
  onTestFinished(close)
  return { requests, sender: createExpoPushSender({ origin, accessToken: 'secret', timeoutMs }) }
}

test('a message carries the access token, the channel, the actions and a collapse id', async () => {
  const { sender, requests } = await startSender(() => ({ body: { data: [OK_TICKET] } }))

  await sender.sendMessages([buildMessage('a')])

  const expectedMessage = {
    to: 'ExponentPushToken[a]',
    title: 'Vet',
    data: DATA,
    channelId: 'reminders',
    categoryId: 'reminder',
    collapseId: `${DATA.reminderId}@${DUE_AT}`,
  }
  expect(requests).toMatchObject([
    { path: SEND_PATH, authorization: 'Bearer secret', body: [expectedMessage] },
  ])
})

test('100 messages get 100 tickets in order', async () => {
  const { sender } = await startSender(({ body }) => ({
    body: { data: body.map(({ to }: any) => ({ status: 'ok', id: to })) },
  }))
  const messages = Array.from({ length: 100 }, (_, index) => buildMessage(String(index)))

  const tickets = await sender.sendMessages(messages)

  expect(tickets).toEqual(messages.map(({ token }) => ({ status: 'accepted', receiptId: token })))
})

test('failed tickets inside a 200 response are told apart', async () => {
  const data = [buildError('DeviceNotRegistered'), buildError('MessageRateExceeded')]
  const { sender } = await startSender(() => ({ body: { data } }))

  expect(await sender.sendMessages([buildMessage('a'), buildMessage('b')])).toEqual([
    { status: 'tokenRejected' },
    { status: 'failed', code: 'MessageRateExceeded' },
  ])
})

test("another project's token does not fail the other messages", async () => {
  const { sender } = await startSender(({ body }) => {
    const errors = [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Failed' }]
    if (body.length > 1) return { status: 400, body: { errors } }
    return {
      body: {
        data: [body[0].to.includes('foreign') ? buildError('InvalidCredentials') : OK_TICKET],
      },
    }
  })

  expect(await sender.sendMessages([buildMessage('foreign'), buildMessage('a')])).toEqual([
    { status: 'failed', code: 'InvalidCredentials' },
    { status: 'accepted', receiptId: 'receipt-1' },
  ])
})

test.for([
  [401, { errors: [{ code: 'UNAUTHORIZED', message: 'ExponentPushToken[a]' }] }, 'UNAUTHORIZED'],
  [502, '<html>Bad gateway</html>', 'HTTP_502'],
  [200, { data: [] }, 'UNKNOWN'],
] as const)('an unusable %i response throws only a code', async ([status, body, code]) => {
  const { sender } = await startSender(() => ({ status, body }))

  await expect(sender.sendMessages([buildMessage('a')])).rejects.toMatchObject({
    message: `Expo push request failed with ${code}`,
  })
})

test('a request without a response times out', async () => {
  const { sender } = await startSender(() => null, 1)

  await expect(sender.sendMessages([buildMessage('a')])).rejects.toThrow('UND_ERR_HEADERS_TIMEOUT')
})

test('receipts are mapped, and one that is not ready is omitted', async () => {
  const data = {
    a: { status: 'ok' },
    b: buildError('DeviceNotRegistered'),
    c: buildError('MessageTooBig'),
  }
  const { sender } = await startSender(() => ({ body: { data } }))

  expect(Object.fromEntries(await sender.getReceipts(['a', 'b', 'c', 'd']))).toEqual({
    a: { status: 'delivered' },
    b: { status: 'tokenRejected' },
    c: { status: 'failed', code: 'MessageTooBig' },
  })
})

test('the server deletes a token whose receipt says DeviceNotRegistered', async ({
  createHarness,
}) => {
  const { sender } = await startSender(({ path, body }) => ({
    body: {
      data: path === SEND_PATH ? [OK_TICKET] : { [body.ids[0]]: buildError('DeviceNotRegistered') },
    },
  }))
  const harness = await createHarness({ push: sender })
  await createPushScenario(harness)
  await runUntilTime(harness, DUE_AT)

  await runUntilTime(harness, '2027-01-07T12:17:00Z')

  expect(await listDeviceTokens(harness)).toEqual([])
})
