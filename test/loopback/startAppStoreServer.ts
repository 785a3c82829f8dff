import { randomUUID } from 'node:crypto'
import type { IncomingMessage } from 'node:http'
import { createAppStore, type AppStoreOptions } from '@memory-companion/adapters/billing/appStore'
import { jwtVerify, type JWTPayload } from 'jose'
import { createAppleSigner } from './createAppleSigner'
import { generateEcKeyPair } from './keyPairs'
import {
  APPLICATION_ID,
  FIRST_EXPIRY,
  GRACE_EXPIRY,
  PRODUCT_ID,
  SECOND_EXPIRY,
  startStoreHttpServer,
  type PurchaseState,
  type StoreResponse,
} from './storeServer'

const APP_APPLE_ID = 1234567890
const ISSUER_ID = randomUUID()
const STATUS_PATH_PATTERN = /^\/(\w+)\/inApps\/v1\/subscriptions\/(\d+)/
const API_KEYS = await generateEcKeyPair()

interface AppleState {
  notificationType: string
  status: number
  transaction?: JWTPayload
  renewalInfo?: JWTPayload
}

const STATES: Record<PurchaseState, AppleState> = {
  active: { notificationType: 'SUBSCRIBED', status: 1 },
  renewed: {
    notificationType: 'DID_RENEW',
    status: 1,
    transaction: { expiresDate: Date.parse(SECOND_EXPIRY) },
  },
  cancelled: {
    notificationType: 'DID_CHANGE_RENEWAL_STATUS',
    status: 1,
    renewalInfo: { autoRenewStatus: 0 },
  },
  expired: { notificationType: 'EXPIRED', status: 2 },
  billingRetry: { notificationType: 'GRACE_PERIOD_EXPIRED', status: 3 },
  gracePeriod: {
    notificationType: 'DID_FAIL_TO_RENEW',
    status: 4,
    renewalInfo: { gracePeriodExpiresDate: Date.parse(GRACE_EXPIRY) },
  },
  refunded: {
    notificationType: 'REFUND',
    status: 5,
    transaction: { revocationDate: Date.parse('2027-01-07T12:00Z') },
  },
}

/** Serves the App Store Server API's subscription statuses, with a path prefix per environment. */
export async function startAppStoreServer() {
  const statusSigners = new Map<string, () => Promise<object>>()
  const server = await startStoreHttpServer(handleRequest)
  const { rootCertificate, signPayload } = await createAppleSigner(`${server.url}/ocsp`)

  async function handleRequest(request: IncomingMessage): Promise<StoreResponse> {
    if (!(await isAuthorized(request))) return { status: 401 }
    const [, environment, transactionId] = STATUS_PATH_PATTERN.exec(request.url ?? '') ?? []
    const signStatus = statusSigners.get(`${environment}/${transactionId}`)
    if (!signStatus) return { status: 404, body: { errorCode: 4040010 } }
    const data = [{ subscriptionGroupIdentifier: '1', lastTransactions: [await signStatus()] }]
    return { status: 200, body: { environment, bundleId: APPLICATION_ID, data } }
  }

  async function createPurchase(userId?: string, environment = 'Production') {
    const originalTransactionId = String(2_000_000_000 + statusSigners.size)
    const transaction: JWTPayload = {
      originalTransactionId,
      transactionId: originalTransactionId,
      bundleId: APPLICATION_ID,
      productId: PRODUCT_ID,
      type: 'Auto-Renewable Subscription',
      inAppOwnershipType: 'PURCHASED',
      expiresDate: Date.parse(FIRST_EXPIRY),
      appAccountToken: userId,
      environment,
    }
    let state = STATES.active

    async function signStatus() {
      const renewalInfo = { originalTransactionId, environment, autoRenewStatus: 1 }
      return {
        originalTransactionId,
        status: state.status,
        signedTransactionInfo: await signPayload({ ...transaction, ...state.transaction }),
        signedRenewalInfo: await signPayload({ ...renewalInfo, ...state.renewalInfo }),
      }
    }

    async function buildNotificationPayload(dataOverrides: object = {}) {
      const app = { bundleId: APPLICATION_ID, appAppleId: APP_APPLE_ID, environment }
      const data = { ...app, ...(await signStatus()), ...dataOverrides }
      return { notificationType: state.notificationType, notificationUUID: randomUUID(), data }
    }

    statusSigners.set(`${environment}/${originalTransactionId}`, signStatus)
    return {
      /** Changes to it appear in later responses and notifications. */
      transaction,
      receipt: await signPayload(transaction),
      setState(stateName: PurchaseState) {
        state = STATES[stateName]
      },
      buildNotificationPayload,
      async buildNotification(dataOverrides?: object) {
        const signedPayload = await signPayload(await buildNotificationPayload(dataOverrides))
        return { body: { signedPayload } }
      },
    }
  }

  function createAdapter(
    options?: Partial<Pick<AppStoreOptions, 'timeoutMs' | 'checksRevocation'>>,
  ) {
    return createAppStore({
      apiUrls: { Production: `${server.url}/Production`, Sandbox: `${server.url}/Sandbox` },
      bundleId: APPLICATION_ID,
      appAppleId: APP_APPLE_ID,
      issuerId: ISSUER_ID,
      keyId: 'ABCDE12345',
      privateKey: API_KEYS.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      rootCertificates: [rootCertificate],
      productIds: [PRODUCT_ID],
      checksRevocation: false,
      ...options,
    })
  }

  return { ...server, storeName: 'appStore' as const, signPayload, createPurchase, createAdapter }
}

async function isAuthorized({ headers }: IncomingMessage) {
  const token = headers.authorization?.replace('Bearer ', '') ?? ''
  const expectedClaims = { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' }
  const result = await jwtVerify(token, API_KEYS.publicKey, expectedClaims).catch(() => null)
  return result?.payload.bid === APPLICATION_ID
}
