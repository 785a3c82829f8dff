import { randomUUID } from 'node:crypto'
import { MUTATION_ARGS_SCHEMAS, type Mutation } from '@memory-companion/domain/mutation'
import { beforeAll, describe, expect, test } from 'vitest'
import type { Counters } from './counters'
import { NETWORK_FAULTS } from './device/faultyNetwork'
import { runFuzzer } from './runFuzzer'
import type { Transport } from './startFuzzServer'

const QUICK_RUN = { numRuns: 50, seed: 1, endOnFailure: true }
const QUICK_RUN_TIMEOUT_MS = 300_000

describe('a quick run that loses and duplicates nothing', () => {
  let counters: Counters

  beforeAll(async () => {
    counters = await runFuzzer(QUICK_RUN)
  }, QUICK_RUN_TIMEOUT_MS)

  test('covers every mutation type', () => {
    const types = Object.keys(MUTATION_ARGS_SCHEMAS)
    expect(types.filter((type) => !counters[`mutation ${type} accepted`])).toEqual([])
  })

  test('covers every fault', () => {
    const faults = [...NETWORK_FAULTS, 'heldResponse', 'crash', 'restore', 'restoreWithoutAccount']
    expect(faults.filter((fault) => !counters[`fault ${fault}`])).toEqual([])
  })

  test('reaches the free limit', () => {
    expect(counters['mutation memory.create memory_limit_reached']).toBeGreaterThan(0)
  })
})

describe('a planted server fault', () => {
  /** The server acknowledges each mutation, but applies the result of `rewrite`. */
  function runWithFault(rewrite: (mutation: Mutation) => object) {
    const plantFault =
      (transport: Transport): Transport =>
      (request) => {
        if (!request.url.endsWith('/sync/push')) return transport(request)
        const body = JSON.parse(String(request.body))
        const mutations = body.mutations.map(rewrite)
        return transport({ ...request, body: JSON.stringify({ ...body, mutations }) })
      }
    return runFuzzer({ ...QUICK_RUN, plantFault })
  }

  function ignoreMutations(type: string) {
    return (mutation: Mutation) =>
      mutation.type === type ? { ...mutation, type: 'account.update', args: {} } : mutation
  }

  test('that drops an acknowledged capture is caught', async () => {
    await expect(runWithFault(ignoreMutations('memory.create'))).rejects.toThrow(
      /capture\d+ is lost/,
    )
  })

  test('that drops an acknowledged deletion is caught', async () => {
    await expect(runWithFault(ignoreMutations('memory.delete'))).rejects.toThrow('came back')
  })

  test('that saves a replayed capture again is caught', async () => {
    const receivedMutations = new Set<string>()

    const run = runWithFault((mutation) => {
      const isReplay = receivedMutations.has(JSON.stringify(mutation))
      receivedMutations.add(JSON.stringify(mutation))
      if (!isReplay || mutation.type !== 'memory.create') return mutation
      return { ...mutation, id: randomUUID(), args: { ...mutation.args, id: randomUUID() } }
    })

    await expect(run).rejects.toThrow('is duplicated')
  })
})
