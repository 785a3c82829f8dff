import { z } from 'zod'
import { accountSchema } from './account'
import { collectionSchema } from './collection'
import { idSchema } from './fieldSchemas'
import { MAX_MUTATIONS_PER_PUSH, MAX_PULL_WAIT_SECONDS } from './limits'
import { memorySchema } from './memory'
import { questionSchema } from './question'

// `type` and `args` are validated per mutation, so that a malformed one refuses only itself.
export const pushRequestSchema = z.object({
  mutations: z
    .array(z.object({ id: idSchema, type: z.unknown().optional(), args: z.unknown().optional() }))
    .max(MAX_MUTATIONS_PER_PUSH),
})
export type PushRequest = z.infer<typeof pushRequestSchema>

export const pushResponseSchema = z.object({
  results: z.array(
    z.object({
      id: z.uuid(),
      version: z.number().describe('A pull that reaches this version includes the outcome'),
      error: z.string().optional().describe('The error code of a refused mutation'),
    }),
  ),
})
export type PushResponse = z.infer<typeof pushResponseSchema>

export const pullRequestSchema = z.object({
  cursor: z.string().max(512).optional(),
  wait: z.coerce
    .number()
    .min(0)
    .max(MAX_PULL_WAIT_SECONDS)
    .optional()
    .describe('Seconds to wait for a change when there is none'),
})
export type PullRequest = z.infer<typeof pullRequestSchema>

export const pullResponseSchema = z.object({
  memories: z.array(memorySchema),
  collections: z.array(collectionSchema),
  questions: z.array(questionSchema),
  account: accountSchema,
  cursor: z.string(),
  more: z.boolean(),
  version: z
    .number()
    .describe("The user's version. The device has reached it when `more` is false"),
})
export type PullResponse = z.infer<typeof pullResponseSchema>
