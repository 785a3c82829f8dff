import { defineConfig } from 'vitest/config'

const timeouts = { testTimeout: 600_000, hookTimeout: 600_000 }

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...timeouts,
          name: 'build',
          include: ['test/slow/*.test.ts'],
          globalSetup: 'test/slow/support/globalSetup.ts',
          fileParallelism: false,
          sequence: { groupOrder: 1 },
        },
      },
      {
        test: {
          ...timeouts,
          name: 'faults',
          include: ['test/slow/faults/*.test.ts'],
          globalSetup: 'test/slow/faults/support/globalSetup.ts',
          // All files run at once, because they mostly wait for timeouts and leases.
          maxWorkers: 6,
          sequence: { groupOrder: 2 },
        },
      },
    ],
  },
})
