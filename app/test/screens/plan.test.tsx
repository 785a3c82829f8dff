import { DEFAULT_PLAN_LIMITS, type Account } from '@memory-companion/domain/account'
import { AppError } from '@memory-companion/domain/appError'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { Linking, Platform } from 'react-native'
import {
  emitEvent,
  getNativeModule,
  isPurchaseFinished,
  PRODUCT_ID,
  resetIapModule,
  storePurchase,
} from '../support/fakes/expoIapModule'
import { DEFAULT_ACCOUNT, renderApp } from '../support/renderApp'

jest.mock('expo-iap/build/ExpoIapModule', () =>
  jest.requireActual<object>('../support/fakes/expoIapModule'),
)

const nativeModule = getNativeModule()
const STORE = Platform.OS === 'ios' ? 'appStore' : 'googlePlay'
const SUBSCRIPTION = { store: STORE, productId: PRODUCT_ID, status: 'renewing' } as const
const PAID_ACCOUNT: Partial<Account> = {
  plan: 'paid',
  planExpiresAt: '2027-02-07T12:00:00.000Z',
  limits: DEFAULT_PLAN_LIMITS.paid,
  subscription: SUBSCRIPTION,
}
const BILLING = {
  productIds: { appStore: [PRODUCT_ID], googlePlay: [PRODUCT_ID] },
  paidLimits: DEFAULT_PLAN_LIMITS.paid,
  termsUrl: 'https://example.com/terms',
  privacyPolicyUrl: 'https://example.com/privacy',
}
const EMPTY_PAGE = {
  memories: [],
  collections: [],
  reminders: [],
  questions: [],
  cursor: 'cursor',
  more: false,
  version: 0,
}
const FULL_ACCOUNT = { limits: { maxMemories: 0, maxQuestionsPerDay: 20 } }

beforeEach(resetIapModule)

/** The server upgrades the account for any receipt, unless the test overrides `receiptRoute`. */
async function renderWithBilling(options: Parameters<typeof renderApp>[0] = {}) {
  const account = { ...DEFAULT_ACCOUNT, ...options.account }
  const receiptRoute = jest.fn(async () => void Object.assign(account, PAID_ACCOUNT))
  const api = {
    'GET /v1/features': () => ({ billing: BILLING }),
    'GET /v1/sync/pull': () => ({ ...EMPTY_PAGE, account }),
    'POST /v1/billing/receipts': receiptRoute,
  }
  await renderApp({ initialUrl: '/plan', api, ...options })
  return { receiptRoute }
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }))
  await act(() => jest.advanceTimersByTimeAsync(0))
}

async function closeSheetWithEvent(...event: Parameters<typeof emitEvent>) {
  emitEvent(...event)
  await act(() => jest.advanceTimersByTimeAsync(0))
}

async function payInSheet(purchaseState = 'purchased') {
  await pressButton('Upgrade to Plus')
  await closeSheetWithEvent('purchase-updated', storePurchase({ purchaseState }))
}

async function failInSheet(code: string) {
  await pressButton('Upgrade to Plus')
  await closeSheetWithEvent('purchase-error', { code })
}

function deferInSheet() {
  return Platform.OS === 'ios' ? failInSheet('deferred-payment') : payInSheet('pending')
}

async function saveNote() {
  fireEvent.changeText(await screen.findByPlaceholderText('What do you want to remember?'), 'Key')
  await pressButton('Save Memory')
}

test.each([
  { period: 'before', resetDelayMs: 3_600_000, expected: '7 of 20' },
  { period: 'after', resetDelayMs: -3_600_000, expected: '0 of 20' },
])(
  '$period the daily reset, the question usage is $expected',
  async ({ resetDelayMs, expected }) => {
    const questionsResetAt = new Date(Date.now() + resetDelayMs).toISOString()

    await renderWithBilling({ account: { questionsToday: 7, questionsResetAt } })

    expect(await screen.findByText(expected)).toBeVisible()
  },
)

describe('prices', () => {
  test("the only offer is the store's regular price", async () => {
    await renderWithBilling()

    expect(await screen.findByRole('radio')).toHaveTextContent('Monthly€2.99')
  })

  test('a failed connection to the store can be retried', async () => {
    nativeModule.initConnection.mockRejectedValue({ code: 'init-connection' })
    await renderWithBilling()
    await screen.findByText('We couldn’t get the prices from the store.')

    nativeModule.initConnection.mockResolvedValue(true)
    await pressButton('Try again')

    expect(await screen.findByText('€2.99')).toBeVisible()
  })
})

describe('the purchase sheet', () => {
  test('receives the offer and the user id', async () => {
    await renderWithBilling()

    await payInSheet()

    const iosRequest = {
      request: { apple: { sku: PRODUCT_ID, appAccountToken: DEFAULT_ACCOUNT.id } },
    }
    const androidRequest = {
      obfuscatedAccountId: DEFAULT_ACCOUNT.id,
      subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'base-token' }],
    }
    const expected = { type: 'subs', ...(Platform.OS === 'ios' ? iosRequest : androidRequest) }
    expect(nativeModule.requestPurchase.mock.calls).toMatchObject([[expected]])
  })

  test('a success is verified once, finished and shown', async () => {
    const { receiptRoute } = await renderWithBilling()

    await payInSheet()

    expect(await screen.findByText('Plus plan')).toBeVisible()
    expect(receiptRoute.mock.calls).toEqual([[{ store: STORE, receipt: 'receipt' }]])
    expect(isPurchaseFinished()).toBe(true)
  })

  test('a success without an event upgrades too', async () => {
    nativeModule.requestPurchase.mockImplementation(async () => [storePurchase()])
    await renderWithBilling()

    await pressButton('Upgrade to Plus')

    expect(await screen.findByText('Plus plan')).toBeVisible()
  })

  test('a cancellation returns to the offer without an error', async () => {
    await renderWithBilling()

    await failInSheet('user-cancelled')

    expect(
      await screen.findByRole('button', { name: 'Upgrade to Plus', busy: false }),
    ).toBeEnabled()
    expect(screen.queryByRole('alert')).toBeNull()
  })

  test('an error event is shown', async () => {
    await renderWithBilling()

    await failInSheet('service-error')

    expect(await screen.findByRole('alert')).toHaveTextContent(/purchase didn’t go through/)
  })

  test('a rejected request is shown', async () => {
    nativeModule.requestPurchase.mockRejectedValue({ code: 'network-error' })
    await renderWithBilling()

    await pressButton('Upgrade to Plus')

    expect(await screen.findByRole('alert')).toHaveTextContent(/purchase didn’t go through/)
  })

  test('a pending payment is shown and not submitted', async () => {
    const { receiptRoute } = await renderWithBilling()

    await deferInSheet()

    expect(await screen.findByText('Waiting for your payment')).toBeVisible()
    expect(receiptRoute).not.toHaveBeenCalled()
  })

  test('a pending payment upgrades once it is approved', async () => {
    await renderWithBilling()
    await deferInSheet()

    emitEvent('purchase-updated', storePurchase())

    expect(await screen.findByText('Plus plan')).toBeVisible()
  })

  test('a subscription that the user already owns is restored', async () => {
    storePurchase({ isFinished: true })
    await renderWithBilling()

    await failInSheet('already-owned')

    expect(await screen.findByText('Plus plan')).toBeVisible()
  })
})

describe('verification', () => {
  test('during an outage the purchase stays unfinished, and the user is told', async () => {
    const { receiptRoute } = await renderWithBilling()
    receiptRoute.mockRejectedValue(new AppError('store_unavailable'))

    await payInSheet()

    expect(await screen.findByText('Your purchase went through')).toBeVisible()
    expect(isPurchaseFinished()).toBe(false)
  })

  test('it is retried after an outage', async () => {
    const { receiptRoute } = await renderWithBilling()
    const outage = new AppError('service_unavailable')
    receiptRoute.mockRejectedValueOnce(outage).mockRejectedValueOnce(outage)
    await payInSheet()

    await act(() => jest.advanceTimersByTimeAsync(1000))

    expect(await screen.findByText('Plus plan')).toBeVisible()
  })

  test('an invalid receipt stays unfinished', async () => {
    const { receiptRoute } = await renderWithBilling()
    receiptRoute.mockRejectedValue(new AppError('invalid_receipt'))

    await payInSheet()

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t confirm this purchase/)
    expect(isPurchaseFinished()).toBe(false)
  })

  test('an unfinished purchase is completed at start-up', async () => {
    storePurchase()

    await renderWithBilling({ initialUrl: '/settings' })

    expect(await screen.findByText('Plus plan')).toBeVisible()
    expect(isPurchaseFinished()).toBe(true)
  })
})

describe('Restore purchases', () => {
  test('redeems a finished purchase', async () => {
    storePurchase({ isFinished: true })
    await renderWithBilling()

    await pressButton('Restore purchases')

    expect(await screen.findByText('Plus plan')).toBeVisible()
  })

  test('says when there is none', async () => {
    await renderWithBilling()

    await pressButton('Restore purchases')

    expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen()
  })

  test('says when the purchase belongs to another account', async () => {
    storePurchase({ isFinished: true })
    const { receiptRoute } = await renderWithBilling()
    receiptRoute.mockRejectedValue(new AppError('purchase_already_claimed'))

    await pressButton('Restore purchases')

    expect(await screen.findByText(/belongs to another account/)).toBeOnTheScreen()
  })
})

test("Manage subscription opens the store's page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await renderWithBilling({ account: PAID_ACCOUNT })

  await pressButton('Manage subscription')

  const openPage = Platform.OS === 'ios' ? openUrl : nativeModule.deepLinkToSubscriptionsAndroid
  expect(openPage).toHaveBeenCalledTimes(1)
})

test('a subscription on hold asks for a payment method instead of a second purchase', async () => {
  await renderWithBilling({
    account: { subscription: { ...SUBSCRIPTION, status: 'billingRetry' } },
  })

  expect(await screen.findByRole('button', { name: 'Manage subscription' })).toBeVisible()
  expect(screen.getByText('Your last payment failed')).toBeVisible()
  expect(screen.queryByText('Remember more with Plus')).toBeNull()
})

test('Settings shows the free plan and leads to the upgrade', async () => {
  await renderWithBilling({ initialUrl: '/settings' })

  await pressButton('Free plan')

  expect(await screen.findByRole('button', { name: 'Upgrade to Plus' })).toBeVisible()
})

test('the question limit leads to the plan screen', async () => {
  await renderWithBilling({ initialUrl: '/ask', account: { questionsToday: 20 } })

  await pressButton('Get more questions')

  expect(await screen.findByText('Remember more with Plus')).toBeVisible()
})

describe('without a store on the device', () => {
  const device = { purchases: undefined }

  test('the plan screen says where to upgrade', async () => {
    await renderWithBilling({ device })

    expect(await screen.findByText('Upgrade in the phone app')).toBeVisible()
  })

  test('the upgrade prompt says where to upgrade', async () => {
    await renderWithBilling({ device, initialUrl: '/capture', account: FULL_ACCOUNT })

    await saveNote()

    expect(await screen.findByText(/in the phone app/)).toBeVisible()
  })
})

test('without a store on the server, the prompt offers only to make room', async () => {
  await renderApp({
    initialUrl: '/capture',
    account: FULL_ACCOUNT,
    api: { 'GET /v1/features': () => ({}) },
  })

  await saveNote()

  expect(await screen.findByRole('button', { name: 'Make room' })).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull()
})
