import { randomUUID } from 'node:crypto'
import { MUTATION_ARGS_SCHEMAS, type Mutation } from '@memory-companion/domain/mutation'
import { beforeAll, describe, expect, test } from 'vitest'
import type { Counters } from './counters'
import { NETWORK_FAULTS } from './device/faultyNetwork'
import { runFuzzer } from './runFuzzer'
import type { Transport } from './startFuzzServer'

const QUICK_RUN = { numRuns: 30, seed: 1, endOnFailure: true }
const QUICK_RUN_TIMEOUT_MS = 300_000

/** A short run generates some mutations too seldom, because they need several earlier steps. */
const RARE_MUTATIONS_HISTORY = [
  ['createCollection', 'renameCollection', 'deleteCollection'],
  ['createReminder', 'editReminder', 'completeReminder', 'reopenReminder', 'snoozeReminder'],
  ['deleteReminder', 'saveCapture', 'editNoteOnTwoDevices', 'sync', 'dismissConflict'],
  ['retryMemory', 'deleteMemory', 'restoreMemory', 'sync', 'restoreBackup'],
]
  .flat()
  .map((name) => ({ name, deviceIndex: 0, target: 0, variant: 0, faults: [] }))

describe('a quick run that loses and duplicates nothing', () => {
  let counters: Counters

  beforeAll(async () => {
    counters = await runFuzzer({ ...QUICK_RUN, examples: [[RARE_MUTATIONS_HISTORY]] })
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

describe('a planted server fault', { timeout: QUICK_RUN_TIMEOUT_MS }, () => {
  /** The server applies the result of `rewriteBatch` in place of each pushed batch. */
  function runWithFault(rewriteBatch: (mutations: Mutation[]) => object[]) {
    function plantFault(transport: Transport): Transport {
      return (request) => {
        if (!request.url.endsWith('/sync/push')) return transport(request)
        const body = JSON.parse(String(request.body))
        const mutations = rewriteBatch(body.mutations)
        return transport({ ...request, body: JSON.stringify({ ...body, mutations }) })
      }
    }
    return runFuzzer({ ...QUICK_RUN, plantFault })
  }

  function runWithIgnoredType(type: string) {
    const noOperation = { type: 'account.update', args: {} }
    return runWithFault((mutations) =>
      mutations.map((mutation) =>
        mutation.type === type ? { ...mutation, ...noOperation } : mutation,
      ),
    )
  }

  test('that drops an acknowledged capture is caught', async () => {
    await expect(runWithIgnoredType('memory.create')).rejects.toThrow(/capture\d+ is lost/)
  })

  test('that drops an acknowledged deletion is caught', async () => {
    await expect(runWithIgnoredType('memory.delete')).rejects.toThrow('came back')
  })

  test('that saves a replayed capture again is caught', async () => {
    const receivedMutations = new Set<string>()

    const run = runWithFault((mutations) => {
      const copies = mutations
        .filter((mutation) => mutation.type === 'memory.create')
        .filter((mutation) => receivedMutations.has(JSON.stringify(mutation)))
        .map(({ type, args }) => ({ id: randomUUID(), type, args: { ...args, id: randomUUID() } }))
      for (const mutation of mutations) receivedMutations.add(JSON.stringify(mutation))
      return [...mutations, ...copies]
    })

    // If the user deletes one of the two memories, the other one looks as if it came back.
    await expect(run).rejects.toThrow(/is duplicated|came back/)
  })
})
