import {
  ALERT_CATEGORY_ID,
  ALERT_CHANNEL_ID,
  getAlertId,
  MAX_PUSH_DELAY_MS,
} from '@memory-companion/domain/alert'
import type {
  PushFailure,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from '@memory-companion/server/interfaces/pushSender'
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk'
import { Pool } from 'undici'

/** With these codes, one invalid or foreign token fails the whole request. */
const BATCH_REJECTION_CODES = ['PUSH_TOO_MANY_EXPERIENCE_IDS', 'VALIDATION_ERROR']

interface ExpoPushOptions {
  /** Required if the Expo project has enhanced push security enabled. */
  accessToken?: string
  origin?: string
  timeoutMs?: number
}

export function createExpoPushSender({
  accessToken,
  origin = 'https://exp.host',
  timeoutMs = 10_000,
}: ExpoPushOptions): PushSender {
  // The SDK has no option for a timeout or an origin, so its connection pool sets both.
  const httpAgent = new Pool(origin, { headersTimeout: timeoutMs, bodyTimeout: timeoutMs })
  const expo = new Expo({ accessToken, httpAgent })

  async function sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    try {
      return await sendBatch(messages)
    } catch (error) {
      if (!BATCH_REJECTION_CODES.includes(getErrorCode(error))) throw createRequestError(error)
      return (await Promise.all(messages.map(sendSeparately))).flat()
    }
  }

  function sendSeparately(message: PushMessage): Promise<PushTicket[]> {
    return sendBatch([message]).catch((error: unknown) => [
      { status: 'failed', code: getErrorCode(error) },
    ])
  }

  async function sendBatch(messages: PushMessage[]): Promise<PushTicket[]> {
    const tickets = await expo.sendPushNotificationsAsync(messages.map(buildExpoMessage))
    return tickets.map((ticket) =>
      ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : mapFailure(ticket),
    )
  }

  async function getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>> {
    try {
      const receipts = await expo.getPushNotificationReceiptsAsync(receiptIds)
      return new Map(
        Object.entries(receipts).map(([id, receipt]) => [
          id,
          receipt.status === 'ok' ? { status: 'delivered' } : mapFailure(receipt),
        ]),
      )
    } catch (error) {
      throw createRequestError(error)
    }
  }

  return { sendMessages, getReceipts }
}

function buildExpoMessage({ token, title, body, data }: PushMessage): ExpoPushMessage {
  return {
    to: token,
    title,
    body,
    data,
    sound: 'default',
    priority: 'high',
    ttl: MAX_PUSH_DELAY_MS / 1000,
    channelId: ALERT_CHANNEL_ID,
    categoryId: ALERT_CATEGORY_ID,
    // A repeated message replaces the displayed one: by `collapseId` on iOS, by `tag` on Android.
    collapseId: getAlertId(data),
    tag: getAlertId(data),
  }
}

function mapFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  if (details?.error === 'DeviceNotRegistered') return { status: 'tokenRejected' }
  return { status: 'failed', code: details?.error ?? 'UNKNOWN' }
}

/** The SDK's errors quote response bodies and tokens, so only their code is kept. */
function createRequestError(error: unknown): Error {
  const code = getErrorCode(error)
  return Object.assign(new Error(`Expo push request failed with ${code}`), { code })
}

function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) return 'UNKNOWN'
  if ('code' in error && typeof error.code === 'string') return error.code
  if ('statusCode' in error) return `HTTP_${String(error.statusCode)}`
  return getErrorCode(error.cause)
}
