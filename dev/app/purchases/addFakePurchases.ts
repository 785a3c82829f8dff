import type { Device } from '@memory-companion/app/device/createDevice'
import { sendJsonRequest } from '@memory-companion/client/api/sendJsonRequest'
import type { Offer, Purchases, StorePurchase } from '@memory-companion/client/billing/purchases'
import { createEmitter } from '@memory-companion/client/emitter'
import { AppError } from '@memory-companion/domain/appError'
import { receiptSubmissionSchema } from '@memory-companion/domain/subscription'
import { showFakeSheet } from './showFakeSheet'

const SHEET_TITLE = 'Fake store'
const APPROVAL_DELAY_MS = 10_000
const LATEST_RECEIPT_KEY = 'fakeStoreLatestReceipt'
const UNFINISHED_RECEIPT_KEY = 'fakeStoreUnfinishedReceipt'

const OFFERS: Offer[] = [
  { id: 'monthly', productId: 'plus_monthly', price: '$2.99', period: { unit: 'month', count: 1 } },
  { id: 'yearly', productId: 'plus_yearly', price: '$24.99', period: { unit: 'year', count: 1 } },
]

/** Gives `device` a purchase sheet that buys from the dev server's fake store. */
export function addFakePurchases(device: Device): Device {
  return { ...device, purchases: createFakePurchases(device.platform) }
}

function createFakePurchases(platform: Device['platform']): Purchases {
  const { secrets, clock, reportError } = platform
  const purchaseEvents = createEmitter(reportError)

  function postToStore(path: string, body: object): Promise<{ receipt: string }> {
    const responseSchema = receiptSubmissionSchema.pick({ receipt: true })
    return sendJsonRequest(platform, { method: 'POST', path, body, responseSchema })
  }

  async function payForOffer({ productId }: Offer, userId: string): Promise<StorePurchase> {
    const { receipt } = await postToStore('/dev/store/purchase', { productId, userId })
    await secrets.setSecret(LATEST_RECEIPT_KEY, receipt)
    await secrets.setSecret(UNFINISHED_RECEIPT_KEY, receipt)
    return createPurchase(receipt)
  }

  function createPurchase(receipt: string): StorePurchase {
    return { receipt, finishPurchase: () => secrets.deleteSecret(UNFINISHED_RECEIPT_KEY) }
  }

  async function readPurchases(key: string): Promise<StorePurchase[]> {
    const receipt = await secrets.getSecret(key)
    return receipt ? [createPurchase(receipt)] : []
  }

  return {
    store: 'appStore',
    listOffers: async () => OFFERS,
    listUnfinishedPurchases: () => readPurchases(UNFINISHED_RECEIPT_KEY),
    restorePurchases: () => readPurchases(LATEST_RECEIPT_KEY),
    subscribe: purchaseEvents.subscribe,

    async requestPurchase(offer, userId) {
      const choice = await showFakeSheet<'pay' | 'defer' | 'decline'>({
        title: SHEET_TITLE,
        message: `Plus, ${offer.price} a ${offer.period.unit}. Nothing is charged.`,
        choices: [
          { label: 'Subscribe', value: 'pay' },
          { label: 'Approve in 10 seconds', value: 'defer' },
          { label: 'Decline the card', value: 'decline' },
        ],
      })
      switch (choice) {
        case 'pay':
          return { status: 'purchased', purchase: await payForOffer(offer, userId) }
        case 'defer':
          clock.setTimer(() => {
            payForOffer(offer, userId).then(() => purchaseEvents.emit(), reportError)
          }, APPROVAL_DELAY_MS)
          return { status: 'pending' }
        case 'decline':
          throw new AppError('purchase_failed', 'The fake store declined the payment')
        case null:
          return { status: 'cancelled' }
      }
    },

    async openSubscriptionSettings() {
      const status = await showFakeSheet({
        title: SHEET_TITLE,
        message: 'Each choice sends the server a store notification.',
        choices: [
          { label: 'Stop renewing', value: 'cancelled' },
          { label: 'Fail the payment', value: 'gracePeriod' },
          { label: 'Refund', value: 'ended' },
        ],
      })
      const receipt = await secrets.getSecret(LATEST_RECEIPT_KEY)
      if (status) await postToStore('/dev/store/status', { receipt, status })
    },
  }
}
