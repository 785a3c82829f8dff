import { availableParallelism } from 'node:os'
import { defineConfig } from 'vitest/config'

// A harness opens up to 12 connections, and PostgreSQL accepts 100 by default.
const MAX_WORKER_COUNT = 4

export default defineConfig({
  test: {
    exclude: ['**/node_modules/**', 'app/**', 'dev/app/**', 'test/slow/**'],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['**/*.test.ts'], exclude: ['test/**'] } },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['test/**/*.test.ts'],
          globalSetup: 'test/harness/globalSetup.ts',
          // Each test has its own harness, so a worker imports the server once for all its files.
          isolate: false,
        },
      },
    ],
  },
})
