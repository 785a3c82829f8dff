import { NativeModules } from 'react-native'

const MARKER = 'zqxmarker'

/** Sentry's native module, which sends the envelopes on a phone. */
const nativeSentry = {
  initNativeSdk: jest.fn().mockResolvedValue(true),
  captureEnvelope: jest.fn(),
  fetchNativeDeviceContexts: async () => ({
    contexts: { device: { model: 'Phone 1', name: `Phone of ${MARKER}` } },
    breadcrumbs: [{ category: 'http', data: { url: `https://example.com/?signature=${MARKER}` } }],
  }),
  fetchNativeRelease: async () => ({ id: 'com.example', version: '1.0.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  disableNativeFramesTracking: jest.fn(),
  addBreadcrumb: jest.fn(),
  setContext: jest.fn(),
  setTag: jest.fn(),
}

// On any engine but Hermes, the SDK replaces the global Promise.
const enablePromiseRejectionTracker = jest.fn()
Object.assign(globalThis, {
  HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker },
})

// The SDK looks up its native module and starts a timer when it is imported.
jest.useFakeTimers()
NativeModules.RNSentry = nativeSentry
const { startMonitoring } = jest.requireActual<typeof import('../src/monitoring/startMonitoring')>(
  '../src/monitoring/startMonitoring',
)
jest.useRealTimers()

function waitForEnvelope() {
  return new Promise<string>((resolve) => {
    nativeSentry.captureEnvelope.mockImplementation(async (base64) => resolve(atob(base64)))
  })
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'http://publickey@127.0.0.1/1'
})

test('a build without a DSN has no monitoring', () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN

  expect(startMonitoring()).toBeNull()
})

test.each([
  ['an error', new TypeError(`${MARKER}\n at ${MARKER} (${MARKER}.js:1:1)`)],
  ['the cause of an error', new Error('Failed', { cause: new Error(MARKER) })],
  ['a thrown string', MARKER],
  ['a thrown object', { [MARKER]: MARKER }],
])('the report of %s contains no content', async (_name, error) => {
  const envelope = waitForEnvelope()

  startMonitoring()?.reportError(error)

  expect(await envelope).toContain('"model":"Phone 1"')
  expect(await envelope).not.toContain(MARKER)
})

test('a report has the error type, the stack and the latest aiState transition', async () => {
  const envelope = waitForEnvelope()
  const monitoring = startMonitoring()

  monitoring?.recordAiStateTransition('pending->uploading')
  monitoring?.recordAiStateTransition('uploading->failed')
  monitoring?.reportError(new RangeError(MARKER))

  const [, , eventJson = ''] = (await envelope).split('\n')
  expect(JSON.parse(eventJson)).toMatchObject({
    exception: { values: [{ type: 'RangeError', stacktrace: { frames: expect.any(Array) } }] },
    tags: { aiStateTransition: 'uploading->failed' },
  })
})

test('an unhandled rejection is reported', async () => {
  const envelope = waitForEnvelope()
  startMonitoring()

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new SyntaxError(MARKER))

  expect(await envelope).toContain('"type":"SyntaxError"')
})

test('the native SDK is configured to record no breadcrumbs', () => {
  startMonitoring()

  expect(nativeSentry.initNativeSdk).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false }),
  )
})
