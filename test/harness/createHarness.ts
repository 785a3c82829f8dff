import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { PreparedPhoto } from '@memory-companion/client/photos/preparedPhoto'
import type { AdjustableClock } from '@memory-companion/dev/clock/offsetClock'
import type { SignInCredentials } from '@memory-companion/dev/mail/parseSignInMail'
import { startBackend, type Backend, type BackendOptions } from '@memory-companion/dev/startBackend'
import { createCleanupStack, type CleanupStack } from '@memory-companion/dev/startup/cleanupStack'
import { generateSecret } from '@memory-companion/dev/startup/loadSecret'
import { LOOPBACK_HOST } from '@memory-companion/dev/startup/ports'
import { DEFAULT_PLAN_LIMITS } from '@memory-companion/domain/account'
import type { Session } from '@memory-companion/domain/auth'
import type { PhotoTextReader } from '@memory-companion/server/interfaces/photoTextReader'
import type { ServerConfig } from '@memory-companion/server/services'
import { acquireDatabase } from './acquireDatabase'
import { createPhoto, type PhotoOptions } from './createPhoto'
import { createTestUser, type TestUser, type UserOptions } from './createTestUser'
import { createTestDevice, type DeviceOptions, type TestDevice } from './device/createTestDevice'
import { createErrorRecorder, type ErrorRecorder } from './errorRecorder'
import { createManualClock } from './manualClock'
import { runUntilIdle } from './runUntilIdle'
import { readSignInMail, signIn } from './signIn'

const START_TIME = new Date('2027-01-07T12:00:00Z')

/** The default, because real OCR takes seconds for each photo. */
const NO_TEXT_READER: PhotoTextReader = { readLines: () => Promise.resolve([]) }

export interface HarnessOptions extends NonNullable<BackendOptions['overrides']> {
  planLimits?: Partial<ServerConfig['planLimits']>
  config?: Partial<ServerConfig>
  /** Default: a manual clock at 2027-01-07 12:00 UTC. */
  clock?: AdjustableClock
}

export interface Harness
  extends Backend, Pick<ErrorRecorder, 'logLines' | 'reportError' | 'takeErrors'> {
  databaseUrl: string
  mediaDirectory: string
  createUser(options?: UserOptions): Promise<TestUser>
  createSignedOutDevice(options?: DeviceOptions): Promise<TestDevice>
  signIn(email: string): Promise<Session>
  readSignInMail(email: string): SignInCredentials
  createPhoto(options?: PhotoOptions): Promise<PreparedPhoto>
  /** Deletes the files of `createPhoto`, as the operating system does with a cache. */
  clearPhotoCache(): Promise<void>
  /** Syncs every device and runs the due jobs, until nothing changes. */
  runUntilIdle(): Promise<void>
  /** Moves the clock and fires its timers. Jobs run only in `runUntilIdle`. */
  advanceTime(durationMs: number): Promise<void>
  setTime(isoTime: string): Promise<void>
  /** Releases everything, and then throws any error that `takeErrors` has not returned. */
  close(): Promise<void>
}

/** Starts the real server on a loopback port, with a database and a directory of its own. */
export async function createHarness(options: HarnessOptions = {}): Promise<Harness> {
  const cleanups = createCleanupStack()
  try {
    return await startHarness(options, cleanups)
  } catch (error) {
    await cleanups.runCleanups()
    throw error
  }
}

async function startHarness(options: HarnessOptions, cleanups: CleanupStack): Promise<Harness> {
  const { clock = createManualClock(START_TIME), planLimits, config, ...overrides } = options
  const { logger, logLines, reportError, watchApi, takeErrors } = createErrorRecorder()
  const directory = await mkdtemp(join(tmpdir(), 'memory-companion-'))
  cleanups.addCleanup(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }))
  const mediaDirectory = join(directory, 'media')
  const cacheDirectory = join(directory, 'cache')
  const { url: databaseUrl, release: releaseDatabase } = await acquireDatabase()
  cleanups.addCleanup(releaseDatabase)

  const backend = await startBackend(
    {
      databaseUrl,
      mediaDirectory,
      address: { host: LOOPBACK_HOST, port: 0 },
      clock,
      logger,
      overrides: { photoTextReader: NO_TEXT_READER, ...overrides },
      configureApi: watchApi,
      config: {
        tokenSecret: generateSecret(),
        mediaSecret: generateSecret(),
        planLimits: { ...DEFAULT_PLAN_LIMITS, ...planLimits },
        ...config,
      },
    },
    cleanups,
  )
  // This runs before the backend's cleanups, which make the requests still in flight fail.
  cleanups.addCleanup(() => assertNoErrors(takeErrors()))

  const devices: TestDevice[] = []
  const harness: Harness = {
    ...backend,
    databaseUrl,
    mediaDirectory,
    logLines,
    reportError,
    takeErrors,
    createUser: (userOptions) => createTestUser(harness, userOptions),
    async createSignedOutDevice(deviceOptions) {
      const device = await createTestDevice({ ...backend, directory, reportError }, deviceOptions)
      devices.push(device)
      cleanups.addCleanup(() => device.client.close())
      return device
    },
    signIn: (email) => signIn(backend, email),
    readSignInMail: (email) => readSignInMail(backend.mail, email),
    createPhoto: (photoOptions) => createPhoto(cacheDirectory, photoOptions),
    clearPhotoCache: () => rm(cacheDirectory, { recursive: true, force: true }),
    runUntilIdle: () => runUntilIdle(backend.services, devices),
    advanceTime: async (durationMs) => clock.advance(durationMs),
    setTime: (isoTime) => harness.advanceTime(Date.parse(isoTime) - clock.now().getTime()),
    close: cleanups.runCleanups,
  }
  return harness
}

function assertNoErrors(errors: unknown[]): void {
  if (errors.length === 0) return
  throw new Error(
    `Recorded ${errors.length} unexpected error(s). A test that expects one calls harness.takeErrors().`,
    { cause: errors[0] },
  )
}
