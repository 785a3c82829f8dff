import type { Alert } from '@memory-companion/domain/alert'

export interface PushMessage {
  token: string
  title: string
  body: string
  data: Alert
}

export type PushFailure =
  /** The token can never receive a message again. */
  | { status: 'tokenRejected' }
  /** `code` is the service's error code, and contains no user content. */
  | { status: 'failed'; code: string }

export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure
export type PushReceipt = { status: 'delivered' } | PushFailure

/** A push service. Each method takes at most 100 items, and throws if the whole request fails. */
export interface PushSender {
  /** Returns one ticket for each message, in the same order. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>
  /** Returns the receipts by id. A receipt that is not ready yet is omitted. */
  getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>
}
