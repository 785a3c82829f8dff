import type { IncomingMessage } from 'node:http'
import type { StoreName } from '@memory-companion/domain/subscription'
import type {
  StoreNotification,
  SubscriptionStore,
} from '@memory-companion/server/interfaces/subscriptionStore'
import { startHttpServer } from './startHttpServer'

export const APPLICATION_ID = 'com.example.memories'
export const PRODUCT_ID = 'plus_monthly'
export const FIRST_EXPIRY = '2027-02-07T12:00:00.000Z'
export const GRACE_EXPIRY = '2027-02-14T12:00:00.000Z'
export const SECOND_EXPIRY = '2027-03-07T12:00:00.000Z'

export type PurchaseState =
  'active' | 'renewed' | 'cancelled' | 'gracePeriod' | 'billingRetry' | 'expired' | 'refunded'

/** What the loopback servers of both stores have in common. */
export interface StoreServer {
  storeName: StoreName
  /** Returns the real adapter, configured for this server. */
  createAdapter(options?: { timeoutMs?: number }): SubscriptionStore
  createPurchase(userId?: string): Promise<{
    receipt: string
    setState(state: PurchaseState): void
    buildNotification(): Promise<StoreNotification>
  }>
  setFault(fault: Fault | null): void
  close(): Promise<void>
}

export interface StoreResponse {
  status: number
  /** A string is sent as HTML, and an object as JSON. */
  body?: object | string
}

/** Replaces the response to each request whose path contains `path`. `hang` never responds. */
interface Fault {
  path: string
  response: StoreResponse | 'hang'
}

export async function startStoreHttpServer(
  handleRequest: (request: IncomingMessage, body: Buffer) => Promise<StoreResponse>,
) {
  let fault: Fault | null = null
  const server = await startHttpServer(async (request, requestBody, response) => {
    const result =
      fault && request.url?.includes(fault.path)
        ? fault.response
        : await handleRequest(request, requestBody)
    if (result === 'hang') return
    const { status, body = '' } = result
    const isHtml = typeof body === 'string'
    response.writeHead(status, { 'content-type': isHtml ? 'text/html' : 'application/json' })
    response.end(isHtml ? body : JSON.stringify(body))
  })
  return {
    ...server,
    setFault(newFault: Fault | null) {
      fault = newFault
    },
  }
}
