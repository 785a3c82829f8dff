import { getAlertId, MAX_PUSH_DELAY_MS } from '@memory-companion/domain/alert'
import { addMilliseconds } from 'date-fns/addMilliseconds'
import { subMilliseconds } from 'date-fns/subMilliseconds'
import type { PushMessage, PushSender, PushTicket } from '../interfaces/pushSender'
import { getServerText } from '../locales/getServerText'
import { describeError } from '../logging/describeError'
import type { Services } from '../services'
import {
  claimDeliveries,
  deleteDelivery,
  DELIVERY_BATCH_SIZE,
  handlePushFailure,
  type PushDelivery,
} from './pushDeliveries'

const RECEIPT_DELAY_MS = 15 * 60_000

type DeliveryServices = Pick<Services, 'db' | 'clock' | 'logger'>

/** Sends the deliveries that are due. One that fails is retried when its claim expires. */
export async function sendDeliveries(services: DeliveryServices, push: PushSender): Promise<void> {
  let deliveries: PushDelivery[]
  do {
    deliveries = await claimDeliveries(services, 'unsent')
    if (deliveries.length > 0) await sendBatch(services, push, deliveries)
  } while (deliveries.length === DELIVERY_BATCH_SIZE)
}

async function sendBatch(
  services: DeliveryServices,
  push: PushSender,
  deliveries: PushDelivery[],
): Promise<void> {
  const messagesByDeliveryId = await buildMessages(services, deliveries)
  const batch: { delivery: PushDelivery; message: PushMessage }[] = []
  for (const delivery of deliveries) {
    const message = messagesByDeliveryId.get(delivery.id)
    if (message) batch.push({ delivery, message })
    else await deleteDelivery(services.db, delivery)
  }
  if (batch.length === 0) return

  const messages = batch.map(({ message }) => message)
  const tickets = await push.sendMessages(messages).catch((error: unknown) => {
    services.logger.warn({ error: describeError(error) }, 'Push request failed')
    return []
  })
  for (const [index, { delivery }] of batch.entries()) {
    const ticket = tickets[index]
    if (ticket) await storeTicket(services, delivery, ticket)
  }
}

/**
 * Returns the messages by delivery id. It omits an occurrence that the device alerts locally, and
 * one that has expired or was completed, postponed or deleted since it became due.
 */
async function buildMessages(
  { db, clock }: DeliveryServices,
  deliveries: PushDelivery[],
): Promise<Map<number, PushMessage>> {
  const deliveryIds = deliveries.map(({ id }) => id)
  const rows = await db
    .selectFrom('pushDeliveries as delivery')
    .innerJoin('users', 'users.id', 'delivery.userId')
    .innerJoin('deviceTokens as device', (join) =>
      join.onRef('device.userId', '=', 'users.id').onRef('device.id', '=', 'deviceTokenId'),
    )
    .innerJoin('reminders', (join) =>
      join.onRef('reminders.userId', '=', 'users.id').onRef('reminders.id', '=', 'reminderId'),
    )
    .leftJoin('memories', (join) =>
      join.onRef('memories.userId', '=', 'users.id').onRef('memories.id', '=', 'memoryId'),
    )
    .select(['delivery.id', 'delivery.reminderId', 'delivery.dueAt', 'reminders.title'])
    .select(['device.token', 'device.localAlertIds', 'users.language'])
    .where('delivery.id', 'in', deliveryIds)
    .where('delivery.dueAt', '>', subMilliseconds(clock.now(), MAX_PUSH_DELAY_MS).toISOString())
    .whereRef('delivery.dueAt', '>=', 'reminders.dueAt')
    .where('reminders.done', '=', false)
    .where('memories.deletedAt', 'is', null)
    .execute()

  const messages = new Map<number, PushMessage>()
  for (const { id, reminderId, dueAt, title, token, localAlertIds, language } of rows) {
    const data = { reminderId, dueAt }
    if (localAlertIds.includes(getAlertId(data))) continue
    messages.set(id, { token, title, body: getServerText(language).reminderPushBody, data })
  }
  return messages
}

async function storeTicket(
  services: DeliveryServices,
  delivery: PushDelivery,
  ticket: PushTicket,
): Promise<void> {
  if (ticket.status !== 'accepted') return handlePushFailure(services, delivery, ticket)
  const nextAttemptAt = addMilliseconds(services.clock.now(), RECEIPT_DELAY_MS).toISOString()
  await services.db
    .updateTable('pushDeliveries')
    .set({ receiptId: ticket.receiptId, nextAttemptAt })
    .where('id', '=', delivery.id)
    .execute()
}
