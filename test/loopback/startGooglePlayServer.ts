import { randomUUID } from 'node:crypto'
import type { IncomingMessage } from 'node:http'
import { createGooglePlay } from '@memory-companion/adapters/billing/googlePlay'
import { jwtVerify, SignJWT, type JWTPayload } from 'jose'
import { generateRsaKeyPair } from './keyPairs'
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

const ACCESS_TOKEN = randomUUID()
const SERVICE_ACCOUNT_EMAIL = 'api@example.iam.gserviceaccount.com'
const SERVICE_ACCOUNT_KEYS = await generateRsaKeyPair()
const PUSH_KEYS = await generateRsaKeyPair()
const PUSH_KEY_ID = 'push-key'
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`

export const PUSH_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'https://memories.example.com/v1/billing/notifications/googlePlay',
  sub: '100000000000000000001',
  email: 'push@example.iam.gserviceaccount.com',
  email_verified: true,
  exp: Date.parse('2028-01-01') / 1000,
}

const STATES: Record<PurchaseState, { name: string; expiryTime: string }> = {
  active: { name: 'ACTIVE', expiryTime: FIRST_EXPIRY },
  renewed: { name: 'ACTIVE', expiryTime: SECOND_EXPIRY },
  cancelled: { name: 'CANCELED', expiryTime: FIRST_EXPIRY },
  gracePeriod: { name: 'IN_GRACE_PERIOD', expiryTime: GRACE_EXPIRY },
  billingRetry: { name: 'ON_HOLD', expiryTime: FIRST_EXPIRY },
  expired: { name: 'EXPIRED', expiryTime: FIRST_EXPIRY },
  refunded: { name: 'EXPIRED', expiryTime: '2027-01-07T12:00:00Z' },
}

/** Serves Google's OAuth token and signing key endpoints, and Play's subscription API. */
export async function startGooglePlayServer() {
  const apiHandlers = new Map<string, () => StoreResponse>()
  const server = await startStoreHttpServer(handleRequest)

  async function handleRequest(
    { method, url, headers }: IncomingMessage,
    body: Buffer,
  ): Promise<StoreResponse> {
    if (url === '/token') return exchangeAssertion(new URLSearchParams(body.toString()))
    if (url === '/certs') {
      const key = { ...PUSH_KEYS.publicKey.export({ format: 'jwk' }), kid: PUSH_KEY_ID }
      return { status: 200, body: { keys: [key] } }
    }
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return buildApiError(401)
    return apiHandlers.get(`${method} ${url}`)?.() ?? buildApiError(400)
  }

  /** `fields` override those of the `SubscriptionPurchaseV2` resource. */
  async function createPurchase(userId?: string, fields: object = {}) {
    const token = `token.${randomUUID()}`
    const resource = {
      ...buildStateFields('active'),
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: userId && { obfuscatedExternalAccountId: userId },
      ...fields,
    }
    apiHandlers.set(`GET ${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`, () => ({
      status: 200,
      body: resource,
    }))
    const acknowledgePath = `${PURCHASES_PATH}/subscriptions/${PRODUCT_ID}/tokens/${token}:acknowledge`
    apiHandlers.set(`POST ${acknowledgePath}`, () => {
      resource.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
      return { status: 204 }
    })
    return {
      receipt: token,
      isAcknowledged: () => resource.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      setState: (state: PurchaseState) => void Object.assign(resource, buildStateFields(state)),
      buildNotification: () => buildPush({ subscriptionNotification: { purchaseToken: token } }),
    }
  }

  function createAdapter({ timeoutMs }: { timeoutMs?: number } = {}) {
    return createGooglePlay({
      // Keeps only the path of each URL, so that no request can leave the loopback interface.
      fetch: (url, init) => fetch(server.url + new URL(new Request(url).url).pathname, init),
      keysUrl: `${server.url}/certs`,
      packageName: APPLICATION_ID,
      productIds: [PRODUCT_ID],
      serviceAccount: {
        email: SERVICE_ACCOUNT_EMAIL,
        privateKey: SERVICE_ACCOUNT_KEYS.privateKey
          .export({ type: 'pkcs8', format: 'pem' })
          .toString(),
      },
      pushAudience: PUSH_CLAIMS.aud,
      pushAccountEmail: PUSH_CLAIMS.email,
      timeoutMs,
    })
  }

  return { ...server, storeName: 'googlePlay' as const, createPurchase, createAdapter }
}

/** Returns an authenticated Pub/Sub push of a developer notification with `fields`. */
export async function buildPush(fields: object) {
  const json = JSON.stringify({ version: '1.0', packageName: APPLICATION_ID, ...fields })
  const message = { data: Buffer.from(json).toString('base64'), messageId: randomUUID() }
  return { body: { message }, authorizationHeader: `Bearer ${await signPushToken()}` }
}

export function signPushToken(claims: JWTPayload = {}, privateKey = PUSH_KEYS.privateKey) {
  return new SignJWT({ ...PUSH_CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: PUSH_KEY_ID })
    .sign(privateKey)
}

export function buildApiError(code: number): StoreResponse {
  return { status: code, body: { error: { code, message: 'Request failed' } } }
}

function buildStateFields(state: PurchaseState) {
  const { name, expiryTime } = STATES[state]
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${name}`,
    lineItems: [{ productId: PRODUCT_ID, expiryTime }],
  }
}

async function exchangeAssertion(form: URLSearchParams): Promise<StoreResponse> {
  const assertion = await jwtVerify(form.get('assertion') ?? '', SERVICE_ACCOUNT_KEYS.publicKey, {
    issuer: SERVICE_ACCOUNT_EMAIL,
  }).catch(() => null)
  if (assertion?.payload.scope !== 'https://www.googleapis.com/auth/androidpublisher') {
    return { status: 400, body: { error: 'invalid_grant' } }
  }
  return {
    status: 200,
    body: { access_token: ACCESS_TOKEN, expires_in: 3600, token_type: 'Bearer' },
  }
}
