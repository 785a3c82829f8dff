import { getAccount } from '../account/getAccount'
import { getMemoryDirectoryKey } from '../media/mediaKeys'
import type { MediaServices } from '../media/photoFiles'
import { findMemory } from '../memories/memoryRows'
import { withUserWrite } from '../sync/userWrite'
import { deleteOrphanedDirectory } from './deleteOrphanedDirectory'
import { getFreeCapacity } from './getFreeCapacity'
import type { ImportItem } from './importItem'
import { updateLeasedImport } from './importLease'
import { findCurrentImport, getExpiryTime, type ImportRow } from './importRows'
import { insertItems } from './insertItems'
import { selectNewItems } from './selectNewItems'
import { storePicture } from './storePicture'

/**
 * Commits the records of `batch` and the import's progress in one transaction, and returns the
 * updated row. Pictures are stored first, outside the user's lock.
 */
export async function commitBatch(
  services: MediaServices,
  row: ImportRow,
  batch: ImportItem[],
): Promise<ImportRow> {
  const { db, media } = services
  const { userId } = row
  const initialCapacity = await getFreeCapacity(db, await getAccount(services, userId))
  const items: ImportItem[] = []
  const photoMemoryIds = new Set<string>()

  async function needsPhotoFiles(memoryId: string): Promise<boolean> {
    return initialCapacity > 0 && !(await findMemory(db, userId, memoryId))
  }

  try {
    for (const item of batch) {
      if (item.type === 'memory' && item.picture && (await needsPhotoFiles(item.record.id))) {
        photoMemoryIds.add(item.record.id)
        items.push(...(await storePicture(media, userId, item, item.picture)))
      } else {
        items.push(item)
      }
    }

    return await withUserWrite(services, userId, async (write) => {
      const { tx, account, now } = write
      // If the plan has gained room meanwhile, a memory without its photo files must not take it.
      const capacity = Math.min(initialCapacity, await getFreeCapacity(tx, account))
      const summary = structuredClone(row.summary)
      const selection = { userId, capacity, summary, selectedKeys: new Set<string>() }
      await insertItems(write, await selectNewItems(tx, items, selection))

      const processedItemCount = row.processedItemCount + batch.length
      const changes = {
        summary,
        processedItemCount,
        attemptCount: 0,
        expiresAt: getExpiryTime(now),
      }
      await updateLeasedImport(tx, row, changes)
      return { ...row, ...changes }
    })
  } finally {
    for (const memoryId of photoMemoryIds) await deleteUncommittedPhoto(services, row, memoryId)
  }
}

async function deleteUncommittedPhoto(
  services: MediaServices,
  { userId, leaseId }: ImportRow,
  memoryId: string,
): Promise<void> {
  // A successor writes the same keys. It commits before it ends, so it is checked first.
  const currentImport = await findCurrentImport(services.db, userId)
  const hasSuccessor = currentImport?.state === 'importing' && currentImport.leaseId !== leaseId
  if (hasSuccessor || (await findMemory(services.db, userId, memoryId))) return
  await deleteOrphanedDirectory(services, userId, getMemoryDirectoryKey(userId, memoryId))
}
