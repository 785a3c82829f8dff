import { z } from 'zod'
import { accountUpdateSchema } from './account'
import { collectionNameSchema, newCollectionSchema } from './collection'
import { newMemorySchema } from './createMemory'
import { memoryEditSchema } from './editMemory'
import { idSchema } from './fieldSchemas'
import { TEXT_FIELDS } from './memory'
import { answerReportSchema } from './question'
import { collectionSnapshotSchema, memorySnapshotSchema, reminderSnapshotSchema } from './recovery'
import {
  newReminderSchema,
  reminderCompletionSchema,
  reminderEditSchema,
  reminderSnoozeSchema,
} from './reminder'

const rowIdSchema = z.object({ id: idSchema })

/** The schema of `args` for each mutation type. */
export const MUTATION_ARGS_SCHEMAS = {
  'memory.create': newMemorySchema,
  'memory.edit': memoryEditSchema,
  'memory.delete': rowIdSchema,
  'memory.restore': rowIdSchema,
  'memory.retry': rowIdSchema,
  'memory.dismissConflict': rowIdSchema.extend({ field: z.enum(TEXT_FIELDS), value: z.string() }),
  'memory.recover': memorySnapshotSchema,
  'collection.create': newCollectionSchema,
  'collection.rename': rowIdSchema.extend({ name: collectionNameSchema }),
  'collection.delete': rowIdSchema,
  'collection.recover': collectionSnapshotSchema,
  'reminder.create': newReminderSchema,
  'reminder.edit': reminderEditSchema,
  'reminder.complete': reminderCompletionSchema,
  'reminder.reopen': reminderCompletionSchema,
  'reminder.snooze': reminderSnoozeSchema,
  'reminder.delete': rowIdSchema,
  'reminder.recover': reminderSnapshotSchema,
  'question.report': answerReportSchema,
  'account.update': accountUpdateSchema,
}

export type MutationType = keyof typeof MUTATION_ARGS_SCHEMAS
export type MutationArgs<Type extends MutationType> = z.infer<(typeof MUTATION_ARGS_SCHEMAS)[Type]>
export type Mutation<Type extends MutationType = MutationType> = {
  [Key in Type]: { id: string; type: Key; args: MutationArgs<Key> }
}[Type]
