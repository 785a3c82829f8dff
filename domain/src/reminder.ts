import { z } from 'zod'
import { createRequiredTextSchema, idSchema, timestampSchema, timeZoneSchema } from './fieldSchemas'
import { MAX_LENGTH } from './limits'

export const REMINDER_KINDS = ['reminder', 'task'] as const
export const REPEAT_INTERVALS = ['daily', 'weekly', 'monthly', 'yearly'] as const
export type RepeatInterval = (typeof REPEAT_INTERVALS)[number]

export const reminderSchema = z.object({
  id: z.uuid(),
  memoryId: z
    .uuid()
    .nullable()
    .describe(
      'A memory or an unsaved draft. The reminder is cancelled while the memory is deleted',
    ),
  title: z.string(),
  kind: z.enum(REMINDER_KINDS),
  dueAt: z.iso.datetime().nullable().describe('The earliest occurrence that is not completed'),
  repeat: z.enum(REPEAT_INTERVALS).nullable(),
  firstDueAt: z.iso.datetime().nullable().describe('The due time as set. Repeats count from it'),
  timeZone: z.string().describe('Repeats keep the wall-clock time of `firstDueAt` in this zone'),
  done: z.boolean(),
  doneAt: z.iso.datetime().nullable(),
  pushScheduled: z.boolean().describe('True while the server has an occurrence left to push'),
  createdAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
})
export type Reminder = z.infer<typeof reminderSchema>

export const reminderTitleSchema = createRequiredTextSchema(MAX_LENGTH.reminderTitle)

const reminderScheduleSchema = z.object({
  dueAt: timestampSchema.nullish(),
  repeat: z.enum(REPEAT_INTERVALS).nullish().describe('Ignored without `dueAt`'),
  timeZone: timeZoneSchema.optional().describe('Default: UTC'),
})
export type ReminderSchedule = z.infer<typeof reminderScheduleSchema>

export const newReminderSchema = reminderScheduleSchema.extend({
  id: idSchema,
  createdAt: timestampSchema.describe("The device's time, which `dueAt` must be later than"),
  title: reminderTitleSchema,
  kind: z.enum(REMINDER_KINDS).optional().describe('Default: `reminder` with `dueAt`, else `task`'),
  memoryId: idSchema.nullish(),
})
export type NewReminder = z.infer<typeof newReminderSchema>

export const reminderEditSchema = z.object({
  id: idSchema,
  editedAt: timestampSchema.describe("The device's time, which `dueAt` must be later than"),
  title: reminderTitleSchema.optional(),
  kind: z.enum(REMINDER_KINDS).optional(),
  memoryId: idSchema.nullish(),
  schedule: reminderScheduleSchema.optional().describe('Replaces the whole schedule'),
})
export type ReminderEdit = z.infer<typeof reminderEditSchema>

export const reminderCompletionSchema = z.object({
  id: idSchema,
  dueAt: timestampSchema
    .nullish()
    .describe('The occurrence of a repeating reminder. Default: the current one'),
})

export const reminderSnoozeSchema = z.object({ id: idSchema, until: timestampSchema })
