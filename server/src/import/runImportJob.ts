import { setImmediate } from 'node:timers/promises'
import { createEmptySummary, IMPORT_LIMITS } from '@memory-companion/domain/import'
import { getAccount } from '../account/getAccount'
import { scheduleTask } from '../jobs/scheduleTask'
import type { MediaServices } from '../media/photoFiles'
import { commitBatch } from './commitBatch'
import { readImportItems } from './formats/readImportItems'
import { ImportFailedError } from './importErrors'
import type { ImportItem } from './importItem'
import { acquireLease, LeaseLostError, renewLease, updateLeasedImport } from './importLease'
import { findCurrentImport, type ImportKey, type ImportRow } from './importRows'
import { selectNewItems } from './selectNewItems'
import { listSourceGroups } from './sources/listSourceGroups'
import { createUploadReader } from './sources/uploadReader'
import { getUploadDirectoryKey } from './uploadChunks'

const MAX_ATTEMPT_COUNT = 10
const LEASE_RENEWAL_INTERVAL_MS = 10_000
const SCAN_BATCH_SIZE = 500
/** Bounds the time for which a batch holds the user's lock, and so delays a capture. */
const WRITE_BATCH_SIZE = 50

type Outcome = Pick<ImportRow, 'state'> & Partial<Pick<ImportRow, 'failure'>>

/** Runs the scan or the import. If it is interrupted, the sweep resumes it after its lease expires. */
export async function runImportJob(
  services: MediaServices,
  key: ImportKey,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { db, media } = services
  const row = await acquireLease(services, key)
  if (!row) return

  const leaseController = new AbortController()
  const signal = AbortSignal.any([shutdownSignal, leaseController.signal])
  const renewal = scheduleTask(services, {
    name: 'renewImportLease',
    intervalMs: LEASE_RENEWAL_INTERVAL_MS,
    run: () => renewLease(services, row).catch(() => leaseController.abort()),
  })
  try {
    const outcome = await runPhase(services, row, signal)
    await updateLeasedImport(db, row, { ...outcome, leaseId: null, leaseExpiresAt: null })
    if (outcome.state !== 'ready') await media.deleteDirectory(getUploadDirectoryKey(key))
  } catch (error) {
    const isDiscarded = (await findCurrentImport(db, key.userId))?.id !== key.id
    if (!(isDiscarded || signal.aborted || error instanceof LeaseLostError)) throw error
  } finally {
    await renewal.stop()
  }
}

async function runPhase(
  services: MediaServices,
  row: ImportRow,
  signal: AbortSignal,
): Promise<Outcome> {
  if (row.attemptCount > MAX_ATTEMPT_COUNT) return { state: 'failed', failure: 'server_error' }
  const { timeZone } = await getAccount(services, row.userId)
  const dateContext = { timeZone, now: services.clock.now().toISOString() }
  try {
    const groups = await listSourceGroups(
      row.files,
      createUploadReader(services.media, row, signal),
    )
    const items = readImportItems(groups, dateContext)
    const processItems = row.state === 'scanning' ? scanItems : importItems
    return await processItems(services, row, items, signal)
  } catch (error) {
    if (!(error instanceof ImportFailedError)) throw error
    return { state: 'failed', failure: error.failure }
  }
}

/** Stores the preview. It ignores the plan's limit, which can change before the import starts. */
async function scanItems(
  { db }: MediaServices,
  row: ImportRow,
  items: AsyncIterable<ImportItem>,
  signal: AbortSignal,
): Promise<Outcome> {
  const summary = createEmptySummary()
  const selection = {
    userId: row.userId,
    capacity: Infinity,
    summary,
    selectedKeys: new Set<string>(),
  }
  let itemCount = 0
  for await (const batch of groupIntoBatches(items, SCAN_BATCH_SIZE)) {
    signal.throwIfAborted()
    itemCount += batch.length
    if (itemCount > IMPORT_LIMITS.itemCount) throw new ImportFailedError('too_many_items')
    await selectNewItems(db, batch, selection)
    await updateLeasedImport(db, row, { summary, itemCount })
  }
  return { state: 'ready' }
}

async function importItems(
  services: MediaServices,
  initialRow: ImportRow,
  items: AsyncIterable<ImportItem>,
  signal: AbortSignal,
): Promise<Outcome> {
  let row = initialRow
  for await (const batch of groupIntoBatches(items, WRITE_BATCH_SIZE, row.processedItemCount)) {
    signal.throwIfAborted()
    row = await commitBatch(services, row, batch)
  }
  return { state: 'done' }
}

/** A batch ends at its first picture, whose bytes the item may hold. */
async function* groupIntoBatches(
  items: AsyncIterable<ImportItem>,
  maxSize: number,
  startIndex = 0,
): AsyncGenerator<ImportItem[]> {
  const batch: ImportItem[] = []
  let index = 0
  for await (const item of items) {
    // Parsing a cached chunk involves no I/O, and would otherwise block the API's requests.
    await setImmediate()
    if (index++ < startIndex) continue
    batch.push(item)
    if (batch.length === maxSize || (item.type === 'memory' && item.picture)) yield batch.splice(0)
  }
  if (batch.length > 0) yield batch
}
