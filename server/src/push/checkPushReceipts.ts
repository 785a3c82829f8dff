import type { PushSender } from '../interfaces/pushSender'
import type { Services } from '../services'
import {
  claimDeliveries,
  deleteDelivery,
  DELIVERY_BATCH_SIZE,
  handlePushFailure,
  type PushDelivery,
} from './pushDeliveries'

/** Counted from the due time: up to a day until the push is sent, and a day for its receipt. */
const RECEIPT_TIMEOUT_MS = 48 * 3_600_000

type ReceiptServices = Pick<Services, 'db' | 'clock' | 'logger' | 'push'>

/** Reads the receipts of accepted messages, which is where most rejected tokens are reported. */
export async function checkPushReceipts(services: ReceiptServices): Promise<void> {
  if (!services.push) return
  let deliveries: PushDelivery[]
  do {
    deliveries = await claimDeliveries(services, 'awaitingReceipt')
    if (deliveries.length > 0) await checkBatch(services, services.push, deliveries)
  } while (deliveries.length === DELIVERY_BATCH_SIZE)
}

async function checkBatch(
  services: ReceiptServices,
  push: PushSender,
  deliveries: PushDelivery[],
): Promise<void> {
  const receipts = await push.getReceipts(deliveries.flatMap(({ receiptId }) => receiptId ?? []))
  const nowMs = services.clock.now().getTime()
  for (const delivery of deliveries) {
    const receipt = delivery.receiptId ? receipts.get(delivery.receiptId) : undefined
    const hasTimedOut = nowMs - Date.parse(delivery.dueAt) > RECEIPT_TIMEOUT_MS
    if (receipt && receipt.status !== 'delivered') {
      await handlePushFailure(services, delivery, receipt)
    }
    if (receipt || hasTimedOut) await deleteDelivery(services.db, delivery)
  }
}
