import { z } from 'zod'
import { accountSchema } from './account'
import { deviceReportSchema } from './alert'
import { collectionSchema } from './collection'
import { MAX_MUTATIONS_PER_PUSH, MAX_PULL_WAIT_SECONDS } from './limits'
import { memorySchema } from './memory'
import { questionSchema } from './question'
import { reminderSchema } from './reminder'

// The fields are validated per mutation, so that a malformed one is rejected alone.
const uncheckedMutationSchema = z
  .object({ id: z.string(), type: z.unknown().optional(), args: z.unknown().optional() })
  .catch({ id: '' })

const cursorSchema = z.string().max(512)

export const pushRequestSchema = z.object({
  mutations: z
    .array(z.unknown())
    .max(MAX_MUTATIONS_PER_PUSH)
    .pipe(z.array(uncheckedMutationSchema)),
  device: deviceReportSchema.optional(),
  cursor: cursorSchema
    .optional()
    .describe('The last pulled cursor. If it is invalid, nothing is applied'),
})
export type PushRequest = z.infer<typeof pushRequestSchema>

export const pushResponseSchema = z.object({
  results: z.array(
    z.object({
      id: z.string().describe('The id as sent, or empty if it was not a string'),
      version: z.number().describe('A pull that reaches this version includes the outcome'),
      error: z.string().optional().describe('The error code of a rejected mutation'),
    }),
  ),
})
export type PushResponse = z.infer<typeof pushResponseSchema>

export const pullRequestSchema = z.object({
  cursor: cursorSchema.optional(),
  wait: z.coerce
    .number()
    .min(0)
    .max(MAX_PULL_WAIT_SECONDS)
    .optional()
    .describe('Seconds to wait for a change when there is none'),
})

export const pullResponseSchema = z.object({
  memories: z.array(memorySchema),
  collections: z.array(collectionSchema),
  reminders: z.array(reminderSchema),
  questions: z.array(questionSchema),
  account: accountSchema,
  cursor: z.string(),
  more: z.boolean(),
  memoryCount: z.number().optional().describe('The undeleted memories of the whole library'),
  version: z
    .number()
    .describe("The user's version. The device has reached it when `more` is false"),
})
export type PullResponse = z.infer<typeof pullResponseSchema>
