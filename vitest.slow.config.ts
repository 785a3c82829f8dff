import { defineConfig } from 'vitest/config'

const sharedOptions = {
  testTimeout: 600_000,
  hookTimeout: 600_000,
  // The S3 client warns that its later versions will drop Node 20.
  env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
}

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...sharedOptions,
          name: 'build',
          include: ['test/slow/*.test.ts'],
          globalSetup: 'test/slow/support/globalSetup.ts',
          maxWorkers: 2,
          sequence: { groupOrder: 1 },
        },
      },
      {
        test: {
          ...sharedOptions,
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
