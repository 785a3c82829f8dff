import { DEFAULT_PLAN_LIMITS } from '@memory-companion/domain/account'
import { z } from 'zod'

const { free, paid } = DEFAULT_PLAN_LIMITS

const limitSchema = z
  .string()
  .regex(/^(\d{1,9}|unlimited)$/, 'Expected a non-negative integer or "unlimited"')
  .transform((limit) => (limit === 'unlimited' ? null : Number(limit)))

export const planLimitSettingsSchema = z
  .object({
    FREE_MAX_MEMORIES: limitSchema.default(free.maxMemories),
    FREE_MAX_QUESTIONS_PER_DAY: limitSchema.default(free.maxQuestionsPerDay),
    PAID_MAX_MEMORIES: limitSchema.default(paid.maxMemories),
    PAID_MAX_QUESTIONS_PER_DAY: limitSchema.default(paid.maxQuestionsPerDay),
  })
  .transform((variables) => ({
    free: {
      maxMemories: variables.FREE_MAX_MEMORIES,
      maxQuestionsPerDay: variables.FREE_MAX_QUESTIONS_PER_DAY,
    },
    paid: {
      maxMemories: variables.PAID_MAX_MEMORIES,
      maxQuestionsPerDay: variables.PAID_MAX_QUESTIONS_PER_DAY,
    },
  }))
