import type { ReceiptSubmission } from '@memory-companion/domain/subscription'
import { z } from 'zod'
import type { CoreContext } from '../libraryContext'

/** The server makes up to three requests to the store, of 10 seconds each. */
const TIMEOUT_MS = 35_000

export function submitReceipt(
  { api, closeSignal }: CoreContext,
  submission: ReceiptSubmission,
): Promise<void> {
  return api.sendRequest({
    method: 'POST',
    path: '/v1/billing/receipts',
    body: submission,
    responseSchema: z.void(),
    signal: closeSignal,
    timeoutMs: TIMEOUT_MS,
  })
}
