import type { Page } from '@playwright/test'

/** Resolves once the app is precached and the service worker controls `page`. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated')
}
