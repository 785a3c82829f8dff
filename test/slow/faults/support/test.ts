import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createOffsetClock } from '@memory-companion/dev/clock/offsetClock'
import { createCleanupStack } from '@memory-companion/dev/startup/cleanupStack'
import { test as baseTest, inject } from 'vitest'
import { createTestDevice, type TestDevice } from '../../../harness/device/createTestDevice'
import { createDeployment, type Deployment } from '../../support/createDeployment'

/** The timeout exceeds a job's lease plus the interval of the sweep. */
export const POLL_OPTIONS = { timeout: 150_000, interval: 250 }
/** The default account of `deployment.signIn`. */
const EMAIL = 'noor@example.com'

interface Fixtures {
  deployment: Deployment
  /** Returns a signed-in client whose storage is below `parentDirectory`. */
  createDevice: (parentDirectory?: string) => Promise<TestDevice>
  temporaryDirectory: string
}

export const test = baseTest.extend<Fixtures>({
  deployment: async ({}, use) => {
    const deployment = await createDeployment(inject('serverBuildDirectory'))
    await use(deployment)
    await deployment.close()
  },
  temporaryDirectory: async ({}, use) => {
    const directory = await mkdtemp(join(tmpdir(), 'memory-companion-'))
    await use(directory)
    await rm(directory, { recursive: true })
  },
  createDevice: async ({ deployment: { url, mail }, temporaryDirectory }, use) => {
    const { addCleanup, runCleanups } = createCleanupStack()
    const clock = createOffsetClock()
    const errors: unknown[] = []
    const reportError = (error: unknown) => void errors.push(error)

    await use(async (parentDirectory = temporaryDirectory) => {
      const directory = await mkdtemp(join(parentDirectory, 'device-'))
      addCleanup(() => rm(directory, { recursive: true, force: true }))
      const device = await createTestDevice({ url, mail, clock, directory, reportError })
      addCleanup(() => device.client.close())
      await device.signIn(EMAIL)
      await device.sync.syncNow()
      return device
    })
    await runCleanups()
    if (errors.length > 0) throw new AggregateError(errors, 'A device reported unexpected errors')
  },
})
