import { MAX_MUTATIONS_PER_PUSH } from '@memory-companion/domain/limits'
import type { MutationType } from '@memory-companion/domain/mutation'
import type { SqlReader } from '../db/localDatabase'
import {
  selectUnacknowledgedEntries,
  selectUnacknowledgedOrdinaryEntries,
  type OutboxEntry,
} from './outboxQueries'

/** The mutations that cannot depend on an earlier `memory.create`. */
const INDEPENDENT_TYPES: MutationType[] = ['memory.create', 'collection.create', 'account.update']

/**
 * Returns the next entries in outbox order, except that independent mutations overtake bulk
 * creates. Ordinary mutations always keep their order among themselves.
 */
export async function selectEntriesToPush(reader: SqlReader): Promise<OutboxEntry[]> {
  const entries = await selectUnacknowledgedEntries(reader, MAX_MUTATIONS_PER_PUSH)
  if (!entries.some(isBulkCreate)) return entries

  const priorityEntries: OutboxEntry[] = []
  for (const entry of await selectUnacknowledgedOrdinaryEntries(reader, MAX_MUTATIONS_PER_PUSH)) {
    if (!INDEPENDENT_TYPES.includes(entry.mutation.type)) break
    priorityEntries.push(entry)
  }
  return priorityEntries.length > 0 ? priorityEntries : entries
}

function isBulkCreate({ mutation }: OutboxEntry): boolean {
  return mutation.type === 'memory.create' && mutation.args.isBulk === true
}
