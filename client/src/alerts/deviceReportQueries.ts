import {
  MAX_PUSH_DELAY_MS,
  MAX_REPORTED_ALERT_COUNT,
  type Alert,
  type DeviceReport,
  type DeviceToken,
} from '@memory-companion/domain/alert'
import type { SqlReader, Transaction } from '../db/localDatabase'

export const DEVICE_REPORT_SCHEMA_SQL = `
  -- One row of JSON values. sent_report is the last report that the server acknowledged.
  CREATE TABLE device_report (
    device_token TEXT,
    local_alerts TEXT NOT NULL DEFAULT '[]',
    sent_report TEXT
  );
  INSERT INTO device_report DEFAULT VALUES;
`

/** Returns null if the device has no token, or the server already has the current report. */
export async function selectUnsentReport(reader: SqlReader): Promise<DeviceReport | null> {
  const [row] = await reader.queryRows<{ deviceToken: string | null; sentReport: string | null }>(
    'SELECT device_token AS deviceToken, sent_report AS sentReport FROM device_report',
  )
  if (!row?.deviceToken) return null
  const deviceToken = JSON.parse(row.deviceToken) as DeviceToken
  const report = { ...deviceToken, localAlerts: await selectLocalAlerts(reader) }
  return JSON.stringify(report) === row.sentReport ? null : report
}

export function markReportSent(tx: Transaction, report: DeviceReport): Promise<void> {
  return tx.executeSql('UPDATE device_report SET sent_report = ?', [JSON.stringify(report)])
}

/** An unchanged token is sent again too, because the server deletes it with its session. */
export function storeDeviceToken(tx: Transaction, deviceToken: DeviceToken): Promise<void> {
  return tx.executeSql('UPDATE device_report SET device_token = ?, sent_report = NULL', [
    JSON.stringify(deviceToken),
  ])
}

/** Replaces the future alerts. A fired alert is kept for as long as the server could push it. */
export async function storeScheduledAlerts(
  tx: Transaction,
  scheduledAlerts: Alert[],
  now: string,
): Promise<void> {
  const cutoff = new Date(Date.parse(now) - MAX_PUSH_DELAY_MS).toISOString()
  const previousAlerts = await selectLocalAlerts(tx)
  const firedAlerts = previousAlerts.filter(({ dueAt }) => dueAt > cutoff && dueAt <= now)
  const localAlerts = [...firedAlerts, ...scheduledAlerts]
    .slice(-MAX_REPORTED_ALERT_COUNT)
    .map(({ reminderId, dueAt }) => ({ reminderId, dueAt }))
  await tx.executeSql('UPDATE device_report SET local_alerts = ?', [JSON.stringify(localAlerts)])
}

async function selectLocalAlerts(reader: SqlReader): Promise<Alert[]> {
  const [row] = await reader.queryRows<{ localAlerts: string }>(
    'SELECT local_alerts AS localAlerts FROM device_report',
  )
  return row ? (JSON.parse(row.localAlerts) as Alert[]) : []
}
