import type { Page } from '@playwright/test'
import type { Harness } from '../../harness/createHarness'
import { storeSession } from './storeSession'

/** Signs in through the API, stores the session as the web app does, and opens `path`. */
export async function openSignedIn(
  page: Page,
  { harness, email, path = '/' }: { harness: Harness; email: string; path?: string },
): Promise<void> {
  await storeSession(page, harness.url, await harness.signIn(email))
  await page.goto(`${harness.url}${path}`)
}
