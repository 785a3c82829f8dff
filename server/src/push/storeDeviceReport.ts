import { getAlertId, type DeviceReport } from '@memory-companion/domain/alert'
import { sql } from 'kysely'
import type { Database } from '../db/connectDatabase'

/** Makes `token` the session's only token, and replaces its list of local alerts. */
export async function storeDeviceReport(
  db: Database,
  { userId, sessionId }: { userId: string; sessionId: string },
  { token, platform, localAlerts }: DeviceReport,
): Promise<void> {
  // A token identifies an installation. An earlier session on it, of any account, loses the token.
  await sql`
    delete from device_tokens
    where (token = ${token} and session_id <> ${sessionId})
      or (user_id = ${userId} and session_id = ${sessionId} and token <> ${token})`.execute(db)

  // Selecting from `sessions` inserts nothing if a concurrent sign-out has deleted the session.
  await sql`
    insert into device_tokens (user_id, session_id, token, platform, local_alert_ids)
    select user_id, id, ${token}, ${platform}, ${localAlerts.map(getAlertId)}::text[]
    from sessions where user_id = ${userId} and id = ${sessionId} for key share
    on conflict (token) do update set local_alert_ids = excluded.local_alert_ids
      where device_tokens.session_id = excluded.session_id`.execute(db)
}
