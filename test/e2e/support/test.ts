import { createOffsetClock } from '@memory-companion/dev/clock/offsetClock'
import { skipAhead } from '@memory-companion/dev/clock/skipAhead'
import { loadSettings } from '@memory-companion/dev/startup/settings'
import { startWorker } from '@memory-companion/server/jobs/startWorker'
import { test as baseTest, expect, type Page } from '@playwright/test'
import { createHarness, type Harness, type HarnessOptions } from '../../harness/createHarness'
import type { TestUser, UserOptions } from '../../harness/createTestUser'
import { CHROMIUM_ARGUMENTS } from './chromiumArguments'
import { createWebApp } from './createWebApp'
import { findChromium } from './findChromium'
import { openSignedIn } from './openSignedIn'

export { expect }

interface Fixtures {
  /** Set with `test.use`. */
  harnessOptions: HarnessOptions
  /** Set with `test.use`. */
  userOptions: UserOptions
  /** This test's own server, with a running clock and worker. It serves the app at `baseURL`. */
  harness: Harness
  user: TestUser
  /** `page`, signed in as `user` and opened on Home. */
  signedInPage: Page
  /** Advances the server's clock once the worker is idle, and runs the jobs that become due. */
  skipAhead: (durationMs: number) => Promise<void>
}

export const test = baseTest.extend<Fixtures>({
  harnessOptions: [{}, { option: true }],
  userOptions: [{}, { option: true }],

  launchOptions: [
    ({ launchOptions }, use) =>
      use({
        ...launchOptions,
        args: CHROMIUM_ARGUMENTS,
        executablePath: findChromium(loadSettings().CHROMIUM_PATH),
      }),
    { scope: 'worker' },
  ],

  harness: async ({ harnessOptions }, use) => {
    const harness = await createHarness({ clock: createOffsetClock(), ...harnessOptions })
    harness.mountWebApp(createWebApp(loadSettings()))
    const worker = await startWorker(harness.services)
    await use(harness)
    await worker.stop()
    await harness.close()
  },

  baseURL: ({ harness }, use) => use(harness.url),

  context: async ({ context, harness }, use) => {
    context.on('weberror', (webError) => harness.reportError(webError.error()))
    await use(context)
  },

  user: async ({ harness, userOptions, timezoneId }, use) =>
    use(await harness.createUser({ timeZone: timezoneId, ...userOptions })),

  signedInPage: async ({ page, harness, user }, use) => {
    await openSignedIn(page, { harness, email: user.email })
    await use(page)
  },

  skipAhead: ({ harness }, use) =>
    use(async (durationMs) => {
      await waitForIdleWorker(harness)
      await skipAhead(harness, durationMs)
      await waitForIdleWorker(harness)
    }),
})

async function waitForIdleWorker({ services }: Harness): Promise<void> {
  async function countActiveJobs(): Promise<number | null> {
    const { rowCount } = await services.pool.query(
      `SELECT FROM graphile_worker.jobs
       WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`,
    )
    return rowCount
  }
  await expect.poll(countActiveJobs).toBe(0)
}
