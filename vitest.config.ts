import { availableParallelism } from 'node:os'
import { defineConfig } from 'vitest/config'

// A harness opens up to 18 connections, and PostgreSQL accepts 100 by default.
const MAX_WORKER_COUNT = 4

const sharedOptions = {
  restoreMocks: true,
  unstubEnvs: true,
  testTimeout: 60_000,
  hookTimeout: 60_000,
  // A loaded machine exceeds the default of one second.
  expect: { poll: { timeout: 30_000 } },
  // The S3 client warns that its later versions will drop Node 20.
  env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
}

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    // Dropping the scratch databases waits for a checkpoint.
    teardownTimeout: 120_000,
    projects: [
      {
        test: {
          ...sharedOptions,
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: ['**/node_modules/**', 'app/**', 'dev/app/**', 'test/**'],
        },
      },
      {
        test: {
          ...sharedOptions,
          name: 'integration',
          include: ['test/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/slow/**'],
          globalSetup: 'test/harness/globalSetup.ts',
          // Each test has its own harness, so a worker imports the server once for all its files.
          isolate: false,
        },
      },
    ],
  },
})
