// Replaces only expo-iap's native module, so that its JavaScript validates the app's requests.
import { Platform } from 'react-native'

type Listener = (payload: object) => void

export const PRODUCT_ID = 'plus_monthly'
const IS_IOS = Platform.OS === 'ios'

const MONTHLY_PHASE = { billingPeriod: 'P1M', formattedPrice: '€2.99', recurrenceMode: 1 }
const TRIAL_PHASE = { billingPeriod: 'P1W', formattedPrice: 'Free', recurrenceMode: 2 }
const IOS_PRODUCT_FIELDS = {
  displayPrice: '€2.99',
  subscriptionPeriodUnitIOS: 'month',
  subscriptionPeriodNumberIOS: '1',
}
const ANDROID_PRODUCT_FIELDS = {
  subscriptionOffers: [
    {
      offerTokenAndroid: 'trial-token',
      pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, MONTHLY_PHASE] },
    },
    {
      offerTokenAndroid: 'base-token',
      pricingPhasesAndroid: { pricingPhaseList: [MONTHLY_PHASE] },
    },
  ],
}

const listeners = new Map<Listener, string>()
let storedPurchase: { purchaseState: string; isFinished: boolean } | null = null

// On iOS, expo-iap drops the event of a transaction id that it has seen before.
let transactionCount = 0

const nativeModule = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  deepLinkToSubscriptionsAndroid: jest.fn(),
  syncIOS: async () => true,
  getAvailableItems: async () => listPurchases(),
  getPendingTransactionsIOS: async () => (isPurchaseFinished() ? [] : listPurchases()),
  finishTransaction: finishPurchase,
  acknowledgePurchaseAndroid: finishPurchase,
  addListener(eventName: string, listener: Listener) {
    listeners.set(listener, eventName)
    return { remove: () => listeners.delete(listener) }
  },
}

export default nativeModule
export const getNativeModule = () => nativeModule
export const NATIVE_ERROR_CODES = {}

/** Restores the default: one monthly product, and no purchase. */
export function resetIapModule() {
  storedPurchase = null
  const productFields = IS_IOS ? IOS_PRODUCT_FIELDS : ANDROID_PRODUCT_FIELDS
  const product = { id: PRODUCT_ID, type: 'subs', platform: Platform.OS, ...productFields }
  nativeModule.initConnection.mockReset().mockResolvedValue(true)
  nativeModule.fetchProducts.mockReset().mockResolvedValue([product])
  nativeModule.requestPurchase.mockReset().mockResolvedValue([])
  nativeModule.deepLinkToSubscriptionsAndroid.mockReset()
}

/** Records a purchase without emitting an event, and returns it. */
export function storePurchase({ purchaseState = 'purchased', isFinished = false } = {}) {
  storedPurchase = { purchaseState, isFinished }
  transactionCount += 1
  return serializePurchase()
}

export function emitEvent(eventName: 'purchase-updated' | 'purchase-error', payload: object) {
  for (const [listener, name] of [...listeners]) if (name === eventName) listener(payload)
}

export function isPurchaseFinished() {
  return storedPurchase?.isFinished ?? false
}

async function finishPurchase() {
  if (storedPurchase) storedPurchase.isFinished = true
}

function listPurchases() {
  return storedPurchase ? [serializePurchase()] : []
}

function serializePurchase() {
  return {
    id: String(transactionCount),
    transactionId: String(transactionCount),
    productId: PRODUCT_ID,
    purchaseToken: 'receipt',
    purchaseState: storedPurchase?.purchaseState,
    transactionDate: 0,
    quantity: 1,
    isAutoRenewing: true,
    ...(IS_IOS
      ? { store: 'apple' }
      : { store: 'google', isAcknowledgedAndroid: isPurchaseFinished() }),
  }
}
