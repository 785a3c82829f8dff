import type { Transaction } from '../db/localDatabase'

/**
 * Runs when a library opens. If the session's `epoch` is new to it, the server was restored from a
 * backup, and everything that was acknowledged but not yet pulled becomes pending again.
 */
export async function adoptSessionEpoch(
  tx: Transaction,
  { userId, epoch }: { userId: string; epoch: string | null },
): Promise<void> {
  const [state] = await tx.queryRows<{ epoch: string | null }>('SELECT epoch FROM sync_state')
  if (state?.epoch === epoch) return
  await tx.executeSql('UPDATE sync_state SET epoch = ?, reported_time_zone = NULL', [epoch])
  await tx.executeSql('UPDATE outbox SET acknowledged_version = NULL')
  await tx.executeSql(
    `UPDATE outbox SET mutation = json_set(mutation, '$.args.isResent', json('true'))
     WHERE mutation ->> 'type' = 'memory.create'`,
  )
  await tx.executeSql(`UPDATE uploads SET state = 'pending'`)
  await replaceAccountId(tx, userId)
}

/** An account that the backup lacked has a new id. */
async function replaceAccountId(tx: Transaction, userId: string): Promise<void> {
  await tx.executeSql(`UPDATE account SET id = ?, data = json_set(data, '$.id', ?)`, [
    userId,
    userId,
  ])
  await tx.executeSql(
    `UPDATE server_copies SET row_id = ?, data = json_set(data, '$.id', ?)
     WHERE table_name = 'account'`,
    [userId, userId],
  )
  await tx.executeSql(`UPDATE outbox SET row_id = ? WHERE table_name = 'account'`, [userId])
}
