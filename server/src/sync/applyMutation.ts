import { AppError, type ErrorCode } from '@memory-companion/domain/appError'
import {
  MUTATION_ARGS_SCHEMAS,
  type MutationArgs,
  type MutationType,
} from '@memory-companion/domain/mutation'
import { z } from 'zod'
import { updateAccount } from '../account/updateAccount'
import { handleAnswerReport } from '../ask/handleAnswerReport'
import {
  handleCollectionCreate,
  handleCollectionDelete,
  handleCollectionRename,
} from '../collections/collectionMutations'
import {
  handleConflictDismissal,
  handleMemoryCreate,
  handleMemoryDelete,
  handleMemoryEdit,
  handleMemoryRestore,
  handleMemoryRetry,
} from '../memories/memoryMutations'
import {
  handleCollectionRecover,
  handleMemoryRecover,
  handleReminderRecover,
} from '../recovery/recoveryMutations'
import { recordRowChange } from '../recovery/rowChanges'
import {
  handleReminderComplete,
  handleReminderCreate,
  handleReminderDelete,
  handleReminderEdit,
  handleReminderReopen,
  handleReminderSnooze,
} from '../reminders/reminderMutations'
import type { UserWrite } from './userWrite'

/**
 * A handler rejects its mutation by throwing an `AppError`. It must do so before its first write:
 * the mutations of a push share one transaction, without savepoints.
 */
const MUTATION_HANDLERS: {
  [Type in MutationType]: (write: UserWrite, args: MutationArgs<Type>) => Promise<void>
} = {
  'memory.create': handleMemoryCreate,
  'memory.edit': handleMemoryEdit,
  'memory.delete': handleMemoryDelete,
  'memory.restore': handleMemoryRestore,
  'memory.retry': handleMemoryRetry,
  'memory.dismissConflict': handleConflictDismissal,
  'memory.recover': handleMemoryRecover,
  'collection.create': handleCollectionCreate,
  'collection.rename': handleCollectionRename,
  'collection.delete': handleCollectionDelete,
  'collection.recover': handleCollectionRecover,
  'reminder.create': handleReminderCreate,
  'reminder.edit': handleReminderEdit,
  'reminder.complete': handleReminderComplete,
  'reminder.reopen': handleReminderReopen,
  'reminder.snooze': handleReminderSnooze,
  'reminder.delete': handleReminderDelete,
  'reminder.recover': handleReminderRecover,
  'question.report': handleAnswerReport,
  'account.update': updateAccount,
}

const compiledArgsSchemas = new Map<string, z.ZodType>(
  Object.entries(MUTATION_ARGS_SCHEMAS).map(([type, schema]) => [type, z.compile(schema)]),
)

/** Validates and applies one mutation. Returns the code of its rejection, or null on success. */
export async function applyMutation(
  write: UserWrite,
  { type, args }: { type?: unknown; args?: unknown },
): Promise<ErrorCode | null> {
  if (!isMutationType(type)) return 'invalid_input'
  try {
    await runHandler(write, type, args)
    return null
  } catch (error) {
    if (error instanceof AppError) return error.code
    throw error
  }
}

function isMutationType(type: unknown): type is MutationType {
  return typeof type === 'string' && Object.hasOwn(MUTATION_HANDLERS, type)
}

async function runHandler<Type extends MutationType>(
  write: UserWrite,
  type: Type,
  args: unknown,
): Promise<void> {
  const result = compiledArgsSchemas.get(type)?.safeParse(args)
  if (!result?.success) throw new AppError('invalid_input')
  const parsedArgs = result.data as MutationArgs<Type>
  await MUTATION_HANDLERS[type](write, parsedArgs)
  await recordRowChange(write, { type, args: parsedArgs })
}
