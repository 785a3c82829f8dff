import { z } from 'zod'
import { aiConsentSchema } from './aiConsent'
import { timeZoneSchema } from './fieldSchemas'
import { subscriptionSchema } from './subscription'

export const LANGUAGES = ['en', 'es', 'de', 'fr'] as const
export const languageSchema = z.enum(LANGUAGES)
export type Language = z.infer<typeof languageSchema>

const planSchema = z.enum(['free', 'paid'])
export type Plan = z.infer<typeof planSchema>

export const planLimitsSchema = z.object({
  maxMemories: z.number().nullable().describe('Null means unlimited'),
  maxQuestionsPerDay: z.number().nullable().describe('Null means unlimited'),
})
export type PlanLimits = z.infer<typeof planLimitsSchema>

export const DEFAULT_PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { maxMemories: 100, maxQuestionsPerDay: 20 },
  paid: { maxMemories: null, maxQuestionsPerDay: 200 },
}

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  plan: planSchema.describe('The effective plan: `free` once `planExpiresAt` has passed'),
  planExpiresAt: z.iso.datetime().nullable(),
  subscription: subscriptionSchema.nullable(),
  limits: planLimitsSchema,
  questionsToday: z.number(),
  questionsResetAt: z.iso.datetime().nullable().describe('When `questionsToday` returns to 0'),
  language: languageSchema,
  timeZone: z.string(),
  externalAiName: z.string().nullable().describe('Null if the AI provider runs on this server'),
  aiConsent: aiConsentSchema.nullable().describe("The user's latest answer"),
})
export type Account = z.infer<typeof accountSchema>

export const accountUpdateSchema = z.object({
  language: languageSchema.optional(),
  timeZone: timeZoneSchema.optional(),
  aiConsent: aiConsentSchema.optional(),
})
export type AccountUpdate = z.infer<typeof accountUpdateSchema>

export function hasMemoryCapacity({ maxMemories }: PlanLimits, memoryCount: number): boolean {
  return maxMemories === null || memoryCount < maxMemories
}
