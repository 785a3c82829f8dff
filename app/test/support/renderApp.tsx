import path from 'node:path'
import { createClient } from '@memory-companion/client/createClient'
import type { Library } from '@memory-companion/client/library'
import type { Platform } from '@memory-companion/client/platform'
import { DEFAULT_PLAN_LIMITS, type Account } from '@memory-companion/domain/account'
import * as ExpoLinking from 'expo-linking'
import { act, renderRouter, screen } from 'expo-router/testing-library'
import type { PropsWithChildren } from 'react'
import { Linking } from 'react-native'
import { DeviceContext } from '../../src/data/contexts'
import { createDevice, type Device } from '../../src/device/createDevice'
import { createScriptedFetch, type ApiScript } from './createScriptedFetch'
import { setNetworkState } from './fakes/expoNetwork'

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/routes')

export const DEFAULT_ACCOUNT: Account = {
  id: '7b0d6f0e-3c55-4a52-9a3e-5d1f2c8e4b10',
  email: 'noor@example.com',
  plan: 'free',
  planExpiresAt: null,
  subscription: null,
  limits: DEFAULT_PLAN_LIMITS.free,
  questionsToday: 0,
  questionsResetAt: null,
  language: 'en',
  timeZone: 'UTC',
  externalAiName: null,
  aiConsent: null,
}

interface RenderAppOptions {
  /** A path, or the full URL with which the operating system launches the app. */
  initialUrl?: string
  signedIn?: boolean
  account?: Partial<Account>
  /** Fills the signed-in library before the app starts. */
  seed?: (library: Library) => Promise<unknown>
  /** The device is offline unless this is set. */
  api?: ApiScript
  device?: Partial<Device>
}

const reportError = jest.fn()

afterEach(() => {
  const reportedErrors: unknown[] = reportError.mock.calls.flat()
  reportError.mockClear()
  expect(reportedErrors).toEqual([])
})

/** Renders the real routes with the real client and device layer, under Jest's fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { initialUrl = '/', signedIn = true, seed, api } = options
  const scriptedFetch = createScriptedFetch({ ...DEFAULT_ACCOUNT, ...options.account }, api ?? {})
  process.env.EXPO_PUBLIC_API_URL = 'http://localhost'
  const device = { ...createDevice(), ...options.device }
  device.platform.reportError = reportError

  if (signedIn) await signIn({ ...device.platform, fetch: scriptedFetch })
  if (seed) await withLibrary(device.platform, seed)
  if (api) jest.mocked(fetch).mockImplementation(scriptedFetch)
  setNetworkState({ isConnected: api !== undefined })
  await openApp(device, initialUrl)

  return {
    platform: device.platform,
    /** Closes the app and starts it again with the same storage. */
    async restartApp(url = '/') {
      await closeApp()
      await openApp(device, url)
    },
    /** Closes the app, then reads what it stored. */
    async readLibrary<Result>(read: (library: Library) => Promise<Result>) {
      await closeApp()
      return withLibrary(device.platform, read)
    },
  }
}

async function signIn(platform: Platform) {
  const client = await createClient(platform)
  await client.auth.startEmailSignIn(DEFAULT_ACCOUNT.email)
  await client.auth.verifyCode('12345678')
  await client.getState().library?.sync.syncNow()
  await client.close()
}

async function withLibrary<Result>(platform: Platform, run: (library: Library) => Promise<Result>) {
  const client = await createClient(platform)
  try {
    const { library } = client.getState()
    if (!library) throw new Error('The device is signed out, so it has no library')
    return await run(library)
  } finally {
    await client.close()
  }
}

async function openApp(device: Device, initialUrl: string) {
  function DeviceProvider({ children }: PropsWithChildren) {
    return <DeviceContext value={device}>{children}</DeviceContext>
  }
  const launchUrl = initialUrl.startsWith('/') ? null : initialUrl
  jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue(launchUrl)
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl)
  renderRouter(ROUTES_DIRECTORY, {
    // With null, the router reads the launch URL from the operating system.
    initialUrl: launchUrl ? null : initialUrl,
    wrapper: DeviceProvider,
  })
  await flushPromises()
}

async function closeApp() {
  screen.unmount()
  await flushPromises()
}

async function flushPromises() {
  await act(() => jest.advanceTimersByTimeAsync(0))
}
