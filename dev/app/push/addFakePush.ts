import type { Device } from '@memory-companion/app/device/createDevice'
import { Platform } from 'react-native'
import { displayPush, type PushContent } from './displayPush'

const POLL_INTERVAL_MS = 1000
const TOKEN_SECRET_KEY = 'fakePushToken'

/** Gives `device` a token of the dev server's fake push service, and displays what it receives. */
export function addFakePush(device: Device): Device {
  const { platform } = device
  let tokenPromise: Promise<string> | undefined

  const notifier: typeof platform.notifier = {
    ...platform.notifier,
    async getDeviceToken() {
      tokenPromise ??= startPolling(platform)
      return { token: await tokenPromise, platform: Platform.OS === 'ios' ? 'ios' : 'android' }
    },
  }
  return { ...device, platform: { ...platform, notifier } }
}

/** Returns the token whose pushes it polls for. */
async function startPolling(platform: Device['platform']): Promise<string> {
  const storedToken = await platform.secrets.getSecret(TOKEN_SECRET_KEY)
  const token = storedToken ?? `fake-${platform.generateUuid()}`
  await platform.secrets.setSecret(TOKEN_SECRET_KEY, token)
  setInterval(() => {
    displayPendingPushes(platform, token).catch(platform.reportError)
  }, POLL_INTERVAL_MS)
  return token
}

async function displayPendingPushes(platform: Device['platform'], token: string): Promise<void> {
  // The request fails while offline. The next interval retries it.
  const response = await platform
    .fetch(`${platform.apiUrl}/dev/pushes/take?token=${token}`, { method: 'POST' })
    .catch(() => null)
  if (!response?.ok) return
  for (const push of (await response.json()) as PushContent[]) await displayPush(push)
}
