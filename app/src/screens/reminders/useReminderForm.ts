import {
  REMINDER_KINDS,
  reminderTitleSchema,
  REPEAT_INTERVALS,
} from '@memory-companion/domain/reminder'
import { revalidateLogic, useForm } from '@tanstack/react-form'
import { z } from 'zod'

const valuesSchema = z.object({
  title: reminderTitleSchema,
  kind: z.enum(REMINDER_KINDS),
  dueAt: z.string().nullable(),
  repeat: z.enum(REPEAT_INTERVALS).nullable(),
  memoryId: z.string().nullable(),
})
export type ReminderValues = z.infer<typeof valuesSchema>

/** Validates at the first submission, and at each change after it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- The type has twelve parameters.
export function useReminderForm(
  defaultValues: ReminderValues,
  onSubmit: (values: ReminderValues) => void,
) {
  const schema = valuesSchema
    .refine(({ kind, dueAt }) => kind === 'task' || dueAt !== null, {
      message: 'due_time_required',
      path: ['dueAt'],
    })
    // An overdue reminder can be renamed without a new due time.
    .refine((values) => !hasScheduleChanged(defaultValues, values) || !isPast(values.dueAt), {
      message: 'due_time_in_past',
      path: ['dueAt'],
    })
  return useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => onSubmit(value),
  })
}

export function hasScheduleChanged(initial: ReminderValues, current: ReminderValues): boolean {
  return initial.dueAt !== current.dueAt || initial.repeat !== current.repeat
}

function isPast(dueAt: string | null): boolean {
  return dueAt !== null && Date.parse(dueAt) <= Date.now()
}
