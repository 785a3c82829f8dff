import { z } from 'zod'

/** Apple's signed transaction, with its certificate chain, has about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 20_000

export const storeNameSchema = z.enum(['appStore', 'googlePlay'])
export type StoreName = z.infer<typeof storeNameSchema>

export const receiptSubmissionSchema = z.object({
  store: storeNameSchema,
  receipt: z
    .string()
    .min(1)
    .max(MAX_RECEIPT_LENGTH)
    .describe("Apple's signed transaction, or Google Play's purchase token"),
})
export type ReceiptSubmission = z.infer<typeof receiptSubmissionSchema>

export const subscriptionSchema = z.object({
  store: storeNameSchema,
  productId: z.string(),
  status: z
    .enum(['renewing', 'cancelled', 'gracePeriod', 'billingRetry'])
    .describe('All but `billingRetry` grant the paid plan until `planExpiresAt`'),
})
export type Subscription = z.infer<typeof subscriptionSchema>
