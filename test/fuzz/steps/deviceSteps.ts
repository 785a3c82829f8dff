import { incrementCounter } from '../counters'
import { pickItem, type StepContext, type StepDefinitions } from './stepContext'

const DAY_MS = 86_400_000
const CLOCK_OFFSETS_MS = [
  0,
  600_000,
  -600_000,
  3 * DAY_MS,
  -3 * DAY_MS,
  900 * DAY_MS,
  -9000 * DAY_MS,
]

export const DEVICE_STEPS: StepDefinitions = {
  sync: { weight: 8, run: (context) => syncDevice({ ...context, faults: [] }) },
  syncWithFaults: { weight: 10, run: syncDevice },
  syncDuringNextSteps: { weight: 5, run: syncDuringNextSteps },
  crashDuringSync: { weight: 3, run: crashDuringSync },
  restart: { weight: 2, run: ({ device }) => device.restart() },
  disconnect: { weight: 1, run: ({ device }) => (device.network.isOnline = false) },
  reconnect: { weight: 3, run: reconnectDevices },
  setWrongClock: {
    weight: 2,
    run: ({ device, variant }) =>
      (device.state.clockOffsetMs = pickItem(CLOCK_OFFSETS_MS, variant)!),
  },
}

async function syncDevice({ device, library, faults }: StepContext) {
  if (device.state.isSyncing) return
  device.state.isSyncing = true
  device.network.faults = [...faults]
  await library.sync.syncNow()
  device.network.faults = []
  device.state.isSyncing = false
}

/** Runs two more steps of the history while each response is in flight. */
async function syncDuringNextSteps(context: StepContext) {
  const { device, history } = context
  if (device.state.isSyncing) return
  device.network.onResponseInFlight = async () => {
    incrementCounter(history.counters, 'fault heldResponse')
    try {
      await history.runNextStep()
      await history.runNextStep()
    } catch (error) {
      // The client would take an error thrown from here for a network failure.
      history.errors.push(error)
    }
  }
  await syncDevice(context)
  device.network.onResponseInFlight = null
}

async function crashDuringSync(context: StepContext) {
  const { device, history, variant } = context
  if (device.state.isSyncing) return
  device.databases.setStatementLimit(variant)
  await syncDevice({ ...context, faults: [] })
  if (device.databases.hasCrashed()) incrementCounter(history.counters, 'fault crash')
  await device.restart()
}

async function reconnectDevices({ history }: StepContext) {
  for (const { network } of history.devices) {
    network.isOnline = true
    await network.deliverDelayedRequests()
  }
}
