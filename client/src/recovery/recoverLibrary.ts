import type { Mutation } from '@memory-companion/domain/mutation'
import type { PullResponse } from '@memory-companion/domain/sync'
import { selectAccount } from '../account/selectAccount'
import type { SqlReader, Transaction } from '../db/localDatabase'
import type { CoreContext } from '../libraryContext'
import { memoryEntity } from '../memories/memoryEntity'
import { getMutatedEntity } from '../sync/entities'
import { insertServerCopy, recomputeRows } from '../sync/serverCopies'
import { storePage } from '../sync/storePage'
import { selectSyncState } from '../sync/syncState'
import {
  RECOVERABLE_TABLES,
  selectSnapshots,
  selectUnchangedIds,
  type RestoredLibrary,
} from './selectSnapshots'

type NewMutation = Omit<Mutation, 'id'>

/**
 * Replaces an invalid cursor: pulls the whole library, and enqueues what the server has lost.
 * Nothing is written before the last page, so the server rejects pushes until the snapshots precede
 * the pending mutations, and an interrupted recovery starts again.
 */
export async function recoverLibrary(
  context: CoreContext,
  requestPage: (cursor: string | null) => Promise<PullResponse>,
): Promise<void> {
  const { db } = context
  const restored: RestoredLibrary = { pages: [], unchangedIds: [] }
  do {
    const page = await requestPage(restored.pages.at(-1)?.cursor ?? null)
    await db.runRead((reader) => appendPage(reader, restored, page))
  } while (restored.pages.at(-1)?.more)

  await db.runTransaction(async (tx) => {
    const { pulledVersion } = await selectSyncState(tx)
    const snapshots = await selectSnapshots(tx, restored, pulledVersion ?? 0)
    const deletions = snapshots.filter(({ args }) => args.deletedAt)
    const otherSnapshots = snapshots.filter(({ args }) => !args.deletedAt)
    const withdrawals = await selectConsentWithdrawals(tx)
    await prependMutations(tx, context, [...withdrawals, ...deletions, ...otherSnapshots])
    await clearServerCopies(
      tx,
      snapshots.map(({ args }) => args.id),
    )
    for (const page of restored.pages) await storePage(tx, page)
    // A memory that the server lacks is in no page. This clears its keys, which queues its upload.
    const memorySnapshots = snapshots.filter(({ type }) => type === 'memory.recover')
    await recomputeRows(
      tx,
      memoryEntity,
      memorySnapshots.map(({ args }) => args.id),
    )
  })
}

/** Drops the unchanged rows, so that memory use depends on the differences only. */
async function appendPage(
  reader: SqlReader,
  restored: RestoredLibrary,
  page: PullResponse,
): Promise<void> {
  let reducedPage = page
  for (const { tableName } of RECOVERABLE_TABLES) {
    const unchangedIds = new Set(await selectUnchangedIds(reader, tableName, page[tableName]))
    const changedRows = page[tableName].filter(({ id }) => !unchangedIds.has(id))
    reducedPage = { ...reducedPage, [tableName]: changedRows }
    restored.unchangedIds.push(...unchangedIds)
  }
  restored.pages.push(reducedPage)
}

/** The visible rows already have the effects of `mutations`. */
async function prependMutations(
  tx: Transaction,
  { platform, userId }: CoreContext,
  mutations: NewMutation[],
): Promise<void> {
  const now = platform.clock.now().toISOString()
  for (const { type, args } of [...mutations].reverse()) {
    const mutation = { id: platform.generateUuid(), type, args } as Mutation
    const entity = getMutatedEntity(mutation)
    const rowId = 'id' in args ? args.id : userId
    await insertServerCopy(tx, entity, rowId)
    await tx.executeSql(
      `INSERT INTO outbox (sequence, id, table_name, row_id, created_at, mutation)
       VALUES ((SELECT coalesce(min(sequence), 1) - 1 FROM outbox), ?, ?, ?, ?, ?)`,
      [mutation.id, entity.tableName, rowId, now, JSON.stringify(mutation)],
    )
    tx.markChanged(...entity.topics)
  }
}

/** The pages then set the copies of the rows that the server still has. */
function clearServerCopies(tx: Transaction, rowIds: string[]): Promise<void> {
  return tx.executeSql(
    'UPDATE server_copies SET data = NULL WHERE row_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(rowIds)],
  )
}

/** The backup may hold an earlier grant of AI consent. A lost grant exposes nothing. */
async function selectConsentWithdrawals(reader: SqlReader): Promise<NewMutation[]> {
  const aiConsent = (await selectAccount(reader))?.aiConsent
  return aiConsent?.isGranted === false ? [{ type: 'account.update', args: { aiConsent } }] : []
}
