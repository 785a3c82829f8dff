import { randomUUID } from 'node:crypto'
import type { Updateable } from 'kysely'
import type { Database } from '../db/connectDatabase'
import type { Tables } from '../db/tables'
import type { Services } from '../services'
import { buildImportUpdate, RUNNING_STATES, type ImportKey, type ImportRow } from './importRows'

const LEASE_DURATION_MS = 60_000

type LeaseServices = Pick<Services, 'db' | 'clock'>

/** The import was discarded, or another attempt has taken it over. */
export class LeaseLostError extends Error {}

/** Returns the row with its new lease, or undefined if the import is finished or leased. */
export function acquireLease(
  services: LeaseServices,
  key: ImportKey,
): Promise<ImportRow | undefined> {
  const now = services.clock.now().toISOString()
  return buildImportUpdate(services.db, key)
    .set((eb) => ({
      leaseId: randomUUID(),
      leaseExpiresAt: getLeaseExpiry(services),
      attemptCount: eb('attemptCount', '+', 1),
    }))
    .where('state', 'in', RUNNING_STATES)
    .where((eb) => eb('leaseExpiresAt', 'is', null).or('leaseExpiresAt', '<=', now))
    .returningAll()
    .executeTakeFirst()
}

export function renewLease(services: LeaseServices, row: ImportRow): Promise<void> {
  return updateLeasedImport(services.db, row, { leaseExpiresAt: getLeaseExpiry(services) })
}

/** Throws a `LeaseLostError` unless the lease of `row` is the current one. */
export async function updateLeasedImport(
  db: Database,
  row: ImportRow,
  changes: Updateable<Tables['imports']>,
): Promise<void> {
  await buildImportUpdate(db, row)
    .set(changes)
    .where('leaseId', '=', row.leaseId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new LeaseLostError(`Import ${row.id} has lost its lease`))
}

function getLeaseExpiry({ clock }: LeaseServices): string {
  return new Date(clock.now().getTime() + LEASE_DURATION_MS).toISOString()
}
