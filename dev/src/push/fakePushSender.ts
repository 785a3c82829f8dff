import { randomUUID } from 'node:crypto'
import type { PushMessage, PushSender } from '@memory-companion/server/interfaces/pushSender'

export interface FakePushSender extends PushSender {
  /** Every message sent, oldest first. */
  listMessages(): PushMessage[]
  /** Returns the undelivered messages for `token`, and marks them as delivered. */
  takeMessages(token: string): PushMessage[]
}

export function createFakePushSender(): FakePushSender {
  const sentMessages: PushMessage[] = []
  let undeliveredMessages: PushMessage[] = []
  return {
    async sendMessages(messages) {
      sentMessages.push(...messages)
      undeliveredMessages.push(...messages)
      return messages.map(() => ({ status: 'accepted', receiptId: randomUUID() }))
    },
    getReceipts: async (ids) => new Map(ids.map((id) => [id, { status: 'delivered' }])),
    listMessages: () => [...sentMessages],
    takeMessages(token) {
      const messages = undeliveredMessages.filter((message) => message.token === token)
      undeliveredMessages = undeliveredMessages.filter((message) => message.token !== token)
      return messages
    },
  }
}
