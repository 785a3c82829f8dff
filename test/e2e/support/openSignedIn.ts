import type { Page } from '@playwright/test'
import type { Harness } from '../../harness/createHarness'

/** Signs in through the API, stores the session as the web app does, and opens `path`. */
export async function openSignedIn(
  page: Page,
  { harness, email, path = '/' }: { harness: Harness; email: string; path?: string },
): Promise<void> {
  const { accessToken, refreshToken, ...account } = await harness.signIn(email)
  const storedSession = JSON.stringify({ ...account, tokens: { accessToken, refreshToken } })
  // Any document of the origin has its localStorage, and this one does not load the app.
  await page.goto(`${harness.url}/health`)
  await page.evaluate((value) => localStorage.setItem('session', value), storedSession)
  await page.goto(`${harness.url}${path}`)
}
