import { z } from 'zod'
import { idSchema, timestampSchema } from './fieldSchemas'

/** An occurrence that is overdue by more than this is listed, but no longer pushed. */
export const MAX_PUSH_DELAY_MS = 24 * 3_600_000
export const MAX_REPORTED_ALERT_COUNT = 300

/** One occurrence of a reminder. It is also the `data` of that occurrence's notification. */
export const alertSchema = z.object({ reminderId: idSchema, dueAt: timestampSchema })
export type Alert = z.infer<typeof alertSchema>

export const deviceTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,512}$/, 'Expected 1 to 512 printable ASCII characters'),
  platform: z.enum(['ios', 'android']),
})
export type DeviceToken = z.infer<typeof deviceTokenSchema>

export const deviceReportSchema = deviceTokenSchema.extend({
  localAlerts: z
    .array(alertSchema)
    .max(MAX_REPORTED_ALERT_COUNT)
    .describe('Occurrences that the device has scheduled or fired. They are not pushed to it'),
})
export type DeviceReport = z.infer<typeof deviceReportSchema>

/** The identifier of a local notification, and the collapse id of the equivalent push. */
export function getAlertId({ reminderId, dueAt }: Alert): string {
  return `${reminderId}@${dueAt}`
}

/** The Android channel, and the category that has the Done and Snooze actions. */
export const ALERT_CHANNEL_ID = 'reminders'
export const ALERT_CATEGORY_ID = 'reminder'
