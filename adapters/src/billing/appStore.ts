import {
  APIError,
  APIException,
  Environment,
  InAppOwnershipType,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library'
import { AppError } from '@memory-companion/domain/appError'
import type {
  StoreSubscription,
  SubscriptionStore,
} from '@memory-companion/server/interfaces/subscriptionStore'
import { z } from 'zod'
import { AppStoreApiClient, type AppStoreCredentials } from './appStoreApiClient'
import { createStoreError } from './createStoreError'
import { parseAppStoreSubscription } from './parseAppStoreSubscription'

const DEFAULT_TIMEOUT_MS = 10_000

// App Review buys in Sandbox. The verifiers of Apple's other environments skip the signature check.
const environmentSchema = z.enum([Environment.PRODUCTION, Environment.SANDBOX])
type SignedEnvironment = z.infer<typeof environmentSchema>

const notificationBodySchema = z.object({ signedPayload: z.string() })

const UNKNOWN_PURCHASE_ERRORS: (number | null)[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
]

export interface AppStoreOptions extends AppStoreCredentials {
  apiUrls: Record<`${SignedEnvironment}`, string>
  appAppleId: number
  productIds: string[]
  /** Apple's root certificates, as DER or PEM. */
  rootCertificates: Buffer[]
  /** Whether to ask each certificate's OCSP responder if it is revoked. */
  checksRevocation: boolean
  timeoutMs?: number
}

interface Connection {
  verifier: SignedDataVerifier
  client: AppStoreApiClient
}

/** A purchase id is `ENVIRONMENT:ORIGINAL_TRANSACTION_ID`. */
export function createAppStore(options: AppStoreOptions): SubscriptionStore {
  const { productIds } = options
  const connections = {
    [Environment.PRODUCTION]: createConnection(options, Environment.PRODUCTION),
    [Environment.SANDBOX]: createConnection(options, Environment.SANDBOX),
  }

  /** Family Sharing would give one purchase to several accounts. */
  function isEligible({
    productId = '',
    inAppOwnershipType,
  }: JWSTransactionDecodedPayload): boolean {
    return productIds.includes(productId) && inAppOwnershipType !== InAppOwnershipType.FAMILY_SHARED
  }

  async function verifyInEitherEnvironment<Payload>(
    rejectionCode: 'invalid_receipt' | 'invalid_notification',
    verifyPayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    let cause: unknown
    for (const { verifier } of Object.values(connections)) {
      try {
        return await verifyPayload(verifier)
      } catch (error) {
        cause = error
      }
      if (isRevocationCheckFailure(cause)) {
        throw new AppError('store_unavailable', "Apple's OCSP responder failed", { cause })
      }
    }
    throw new AppError(rejectionCode, 'Apple did not sign the payload for this app', { cause })
  }

  async function requestSubscription(purchaseId: string): Promise<StoreSubscription | null> {
    const [environment, originalTransactionId = ''] = purchaseId.split(':')
    const { client, verifier } = connections[environmentSchema.parse(environment)]
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId)
    const item = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((candidate) => candidate.originalTransactionId === originalTransactionId)
    if (!item) return null

    const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo ?? '')
    if (!isEligible(transaction)) return null
    const renewalInfo = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? '')
    return parseAppStoreSubscription(item.status, transaction, renewalInfo)
  }

  return {
    productIds,

    async verifyReceipt(receipt) {
      const transaction = await verifyInEitherEnvironment('invalid_receipt', (verifier) =>
        verifier.verifyAndDecodeTransaction(receipt),
      )
      if (isEligible(transaction)) return getPurchaseId(transaction)
      throw new AppError('invalid_receipt', 'receipt has an unknown productId or is family-shared')
    },

    verifyNotification: ({ body }) =>
      verifyInEitherEnvironment('invalid_notification', async (verifier) => {
        const { signedPayload } = notificationBodySchema.parse(body)
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload)
        if (!data?.signedTransactionInfo) return null
        const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo)
        return isEligible(transaction) ? getPurchaseId(transaction) : null
      }),

    async fetchSubscription(purchaseId) {
      try {
        return await requestSubscription(purchaseId)
      } catch (cause) {
        if (cause instanceof APIException && UNKNOWN_PURCHASE_ERRORS.includes(cause.apiError)) {
          return null
        }
        const httpStatus = cause instanceof APIException ? cause.httpStatusCode : undefined
        throw createStoreError(cause, httpStatus)
      }
    },
  }
}

function createConnection(options: AppStoreOptions, environment: SignedEnvironment): Connection {
  const { rootCertificates, checksRevocation, bundleId, appAppleId } = options
  const { apiUrls, timeoutMs = DEFAULT_TIMEOUT_MS } = options
  return {
    verifier: new SignedDataVerifier(
      rootCertificates,
      checksRevocation,
      environment,
      bundleId,
      appAppleId,
    ),
    client: new AppStoreApiClient(options, {
      environment,
      apiUrl: apiUrls[environment],
      timeoutMs,
    }),
  }
}

function getPurchaseId(transaction: JWSTransactionDecodedPayload): string {
  return `${transaction.environment}:${transaction.originalTransactionId}`
}

function isRevocationCheckFailure(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  )
}
