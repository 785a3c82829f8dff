import type { Session } from '@memory-companion/domain/auth'
import type { Page } from '@playwright/test'

/** Stores `session` as the web app at `url` does after sign-in. */
export async function storeSession(page: Page, url: string, session: Session): Promise<void> {
  const { accessToken, refreshToken, ...account } = session
  const storedSession = JSON.stringify({ ...account, tokens: { accessToken, refreshToken } })
  // Any document of the origin has its localStorage, and this one does not load the app.
  await page.goto(`${url}/health`)
  await page.evaluate((value) => localStorage.setItem('session', value), storedSession)
}
