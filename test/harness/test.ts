import { createCleanupStack } from '@memory-companion/dev/startup/cleanupStack'
import { test as baseTest } from 'vitest'
import { createHarness, type Harness } from './createHarness'

interface Fixtures {
  /** Creates a harness with options, and closes it after the test. */
  createHarness: typeof createHarness
  harness: Harness
}

export const test = baseTest.extend<Fixtures>({
  createHarness: async ({ onTestFinished }, use) => {
    const cleanups = createCleanupStack()
    // These hooks run newest first, so the test's own hooks can still use the harness.
    onTestFinished(cleanups.runCleanups)
    await use(async (options) => {
      const harness = await createHarness(options)
      cleanups.addCleanup(harness.close)
      return harness
    })
  },
  harness: async ({ createHarness }, use) => use(await createHarness()),
})
