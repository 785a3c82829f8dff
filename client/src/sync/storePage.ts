import type { PullResponse } from '@memory-companion/domain/sync'
import type { Transaction } from '../db/localDatabase'
import { SYNCED_ENTITIES } from './entities'
import { deletePulledEntries } from './outbox'
import { storePulledRows } from './serverCopies'

export async function storePage(tx: Transaction, page: PullResponse): Promise<void> {
  for (const entity of SYNCED_ENTITIES) {
    await storePulledRows(tx, entity, entity.getPulledRows(page))
  }
  await tx.executeSql('UPDATE sync_state SET cursor = ?', [page.cursor])
  if (page.more) return
  await tx.executeSql('UPDATE sync_state SET pulled_version = ?', [page.version])
  await deletePulledEntries(tx)
}
