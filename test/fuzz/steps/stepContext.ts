import type { Library } from '@memory-companion/client/library'
import type { Counters } from '../counters'
import type { FuzzDevice } from '../device/createFuzzDevice'
import type { NetworkFault } from '../device/faultyNetwork'
import type { Expectations } from '../expectations'
import type { FuzzServer } from '../startFuzzServer'

/** Plain data, so that fast-check can print and shrink it. */
export interface Step {
  name: string
  deviceIndex: number
  /** Selects the row, modulo the number of candidates. */
  target: number
  /** Selects the step's options. */
  variant: number
  /** Applied to the requests of a step that syncs. */
  faults: (NetworkFault | null)[]
}

export interface History {
  server: FuzzServer
  devices: FuzzDevice[]
  expected: Expectations
  counters: Counters
  errors: unknown[]
  restoreBackup: () => Promise<void>
  hasRestored: boolean
  /** Takes the next step from the history and runs it. Does nothing at the end. */
  runNextStep(): Promise<void>
}

export interface StepContext extends Step {
  history: History
  expected: Expectations
  device: FuzzDevice
  library: Library
}

export type StepDefinitions = Record<string, { weight: number; run(context: StepContext): unknown }>

export function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length]
}
