import { loadSettings } from '@memory-companion/dev/startup/settings'
import { chromium, type Page } from '@playwright/test'
import { test as baseTest } from 'vitest'
import { findChromium } from '../../e2e/support/findChromium'
import { createDeployment, type Deployment } from './createDeployment'

export const POLL_OPTIONS = { timeout: 60_000 }

export const test = baseTest.extend<{ deployment: Deployment; page: Page }>({
  deployment: async ({}, use) => {
    const deployment = await createDeployment()
    await use(deployment)
    await deployment.close()
  },
  page: async ({ deployment }, use) => {
    const browser = await chromium.launch({
      executablePath: findChromium(loadSettings().CHROMIUM_PATH),
      // `ignoreHTTPSErrors` does not cover the download of a service worker.
      args: ['--ignore-certificate-errors'],
    })
    await use(
      await browser.newPage({
        baseURL: deployment.url,
        // The certificate is self-signed.
        ignoreHTTPSErrors: true,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
      }),
    )
    await browser.close()
  },
})
