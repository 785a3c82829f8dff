import { defineConfig } from '@playwright/test'

// Playwright empties its output directory at start, so concurrent runs need one each. Workers load
// this file again, and inherit the value.
process.env.E2E_RUN_ID ??= String(process.pid)

/** `npm test` runs these, which include the acceptance checks. `npm run test:slow` runs the rest. */
const CORE_SPECS = [
  'accessibility',
  'ask',
  'capture',
  'home',
  'memory',
  'reminders',
  'search',
  'signIn',
  'smoke',
].map((name) => `**/${name}.spec.ts`)

export default defineConfig({
  testMatch: '**/*.spec.ts',
  projects: [
    { name: 'core', testMatch: CORE_SPECS },
    { name: 'extended', testIgnore: CORE_SPECS },
  ],
  globalSetup: './support/globalSetup.ts',
  outputDir: `../../test-results/run-${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  // A test waits for part of its time, so two workers would leave two cores partly idle.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    browserName: 'chromium',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    // Precaching would download the whole export in every test. offline.spec.ts allows it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
})
