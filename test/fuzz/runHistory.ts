import assert from 'node:assert/strict'
import { checkInvariants } from './checkInvariants'
import { incrementCounter, type Counters } from './counters'
import { createFuzzDevice } from './device/createFuzzDevice'
import { createExpectations } from './expectations'
import type { FuzzServer, Transport } from './startFuzzServer'
import { CAPTURE_STEPS } from './steps/captureSteps'
import { DEVICE_STEPS } from './steps/deviceSteps'
import { LIBRARY_STEPS } from './steps/librarySteps'
import { MEMORY_STEPS } from './steps/memorySteps'
import { SERVER_STEPS } from './steps/serverSteps'
import type { History, Step } from './steps/stepContext'

export const DEVICE_COUNT = 3
export const STEP_DEFINITIONS = {
  ...DEVICE_STEPS,
  ...CAPTURE_STEPS,
  ...MEMORY_STEPS,
  ...LIBRARY_STEPS,
  ...SERVER_STEPS,
}

const MAX_PASS_COUNT = 10
/** Covers the first two retry delays of an upload. */
const PASS_INTERVAL_MS = 120_000

interface FuzzRun {
  server: FuzzServer
  transport: Transport
  counters: Counters
}

/** Runs `steps` on an empty server and new devices. Throws if an invariant does not hold. */
export async function runHistory(run: FuzzRun, steps: Step[]) {
  const { server } = run
  const remainingSteps = [...steps]
  const history: History = {
    ...run,
    devices: [],
    errors: [],
    expected: createExpectations(),
    restoreBackup: server.resetData,
    hasRestored: false,
    async runNextStep() {
      const step = remainingSteps.shift()
      if (step) await runStep(history, step)
    },
  }

  try {
    for (let index = 0; index < DEVICE_COUNT; index++) {
      history.devices.push(await createFuzzDevice({ ...run, errors: history.errors }, index))
    }
    while (remainingSteps.length > 0) await history.runNextStep()
    await syncUntilIdle(history)
    assert.deepEqual([...history.errors, ...server.errorLogLines], [])
    await checkInvariants(history)
  } finally {
    for (const device of history.devices) await device.close()
    await server.resetData()
    server.errorLogLines.length = 0
  }
}

async function runStep(history: History, step: Step) {
  const device = history.devices[step.deviceIndex]!
  // A sign-in would consume the network faults of the sync in progress.
  if (device.state.isSyncing && !device.isSignedIn()) return
  const library = await device.openLibrary()
  incrementCounter(history.counters, `step ${step.name}`)
  await STEP_DEFINITIONS[step.name]!.run({
    ...step,
    history,
    expected: history.expected,
    device,
    library,
  })
}

/** Ends all faults. The restart resumes the uploads that have used up their retries. */
async function syncUntilIdle({ server, devices }: History) {
  for (const device of devices) {
    device.network.isOnline = true
    await device.network.deliverDelayedRequests()
    await device.restart()
  }
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    const versionBefore = (await server.findUser())?.version
    for (const device of devices) {
      const { sync } = await device.openLibrary()
      await sync.syncNow()
      // A pull can make an upload due.
      await sync.uploadPendingPhotos()
    }
    const hasChanged = (await server.findUser())?.version !== versionBefore
    if (!hasChanged && devices.every((device) => device.isSignedIn())) return
    server.clock.advance(PASS_INTERVAL_MS)
  }
  throw new Error(`Sync is not idle after ${MAX_PASS_COUNT} passes`)
}
