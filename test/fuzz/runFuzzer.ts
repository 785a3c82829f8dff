import type { PushResponse } from '@memory-companion/domain/sync'
import fc from 'fast-check'
import { incrementCounter, type Counters } from './counters'
import { NETWORK_FAULTS } from './device/faultyNetwork'
import { DEVICE_COUNT, runHistory, STEP_DEFINITIONS } from './runHistory'
import { startFuzzServer, type Transport } from './startFuzzServer'
import type { Step } from './steps/stepContext'

// Autovacuum runs too seldom for tables that every history empties.
const VACUUM_INTERVAL = 100

interface FuzzOptions extends Pick<fc.Parameters<[Step[]]>, 'path' | 'endOnFailure' | 'examples'> {
  numRuns: number
  seed: number
  /** Changes the server's behaviour from outside. */
  plantFault?: (transport: Transport) => Transport
  onProgress?: (historyCount: number) => void
}

const stepNames = Object.entries(STEP_DEFINITIONS).flatMap(([name, { weight }]) =>
  Array<string>(weight).fill(name),
)

// A failing history shrinks by losing steps. Shrinking each field too would take many minutes.
const stepArbitrary: fc.Arbitrary<Step> = fc.noShrink(
  fc.record(
    {
      name: fc.constantFrom(...stepNames),
      deviceIndex: fc.nat(DEVICE_COUNT - 1),
      target: fc.nat(59),
      variant: fc.nat(83),
      faults: fc.array(fc.constantFrom(null, null, null, ...NETWORK_FAULTS), { maxLength: 6 }),
    },
    { noNullPrototype: true },
  ),
)

// Each part shrinks to zero steps, while their sum is seldom far from 40.
const historyArbitrary = fc
  .array(fc.array(stepArbitrary, { maxLength: 20, size: 'max' }), { minLength: 4, maxLength: 4 })
  .map((parts) => parts.flat())

/** Throws with the seed, the path and the steps of the first failing history. */
export async function runFuzzer({
  plantFault,
  onProgress,
  ...parameters
}: FuzzOptions): Promise<Counters> {
  const server = await startFuzzServer()
  const counters: Counters = {}
  const transport = countRequests(plantFault?.(server.sendRequest) ?? server.sendRequest, counters)
  let historyCount = 0

  const property = fc.asyncProperty(historyArbitrary, async (steps) => {
    await runHistory({ server, transport, counters }, steps)
    historyCount += 1
    onProgress?.(historyCount)
    if (historyCount % VACUUM_INTERVAL === 0) await server.services.pool.query('VACUUM')
  })
  await fc
    .assert(property, { ...parameters, unbiased: true, includeErrorInReport: true })
    .finally(server.close)
  return { ...counters, 'total histories': historyCount }
}

function countRequests(transport: Transport, counters: Counters): Transport {
  return async (request) => {
    const response = await transport(request)
    incrementCounter(counters, `response ${response.status}`)
    if (request.url.endsWith('/sync/push') && response.status === 200) {
      const { mutations } = JSON.parse(String(request.body))
      const { results } = JSON.parse(String(response.body)) as PushResponse
      for (const [index, { type }] of mutations.entries()) {
        incrementCounter(counters, `mutation ${type} ${results[index]?.error ?? 'accepted'}`)
      }
    }
    return response
  }
}
