import { z } from 'zod'
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './fieldSchemas'
import { MAX_LENGTH } from './limits'

export const newQuestionSchema = z.object({
  id: idSchema.optional().describe('Idempotency key: a repeated id returns the stored answer'),
  text: createRequiredTextSchema(MAX_LENGTH.question),
})
export type NewQuestion = z.infer<typeof newQuestionSchema>

export const REPORT_REASONS = ['wrong', 'outdated', 'missedMemory', 'offensive'] as const
const reportReasonSchema = z.enum(REPORT_REASONS)
export type ReportReason = z.infer<typeof reportReasonSchema>

export const questionSchema = z.object({
  id: z.uuid(),
  text: z.string(),
  answer: z.string().describe('Empty when `answerType` is `redacted`'),
  answerType: z
    .enum(['generated', 'quoted', 'notFound', 'redacted'])
    .describe('`redacted`: a cited memory was deleted'),
  citedMemoryIds: z.array(z.uuid()).describe('The main source first'),
  earlierMemoryIds: z.array(z.uuid()).describe('Memories superseded by the main source'),
  reportReason: reportReasonSchema.nullable().default(null).describe('Null unless reported'),
  createdAt: z.iso.datetime(),
})
export type Question = z.infer<typeof questionSchema>

const MAX_REPORTED_SOURCE_COUNT = 500

/** Contains the whole question, because the server has no row for one that was answered offline. */
export const answerReportSchema = questionSchema.extend({
  id: idSchema,
  text: newQuestionSchema.shape.text,
  answer: createTextSchema(MAX_LENGTH.answer),
  citedMemoryIds: z.array(idSchema).max(MAX_REPORTED_SOURCE_COUNT),
  earlierMemoryIds: z.array(idSchema).max(MAX_REPORTED_SOURCE_COUNT),
  reportReason: reportReasonSchema,
  createdAt: timestampSchema,
})
export type AnswerReport = z.infer<typeof answerReportSchema>

export type Answer = Pick<Question, 'answer' | 'answerType' | 'citedMemoryIds' | 'earlierMemoryIds'>

/** The server and the app each supply the text, in the user's language. */
export const NOT_FOUND_ANSWER: Answer = {
  answer: '',
  answerType: 'notFound',
  citedMemoryIds: [],
  earlierMemoryIds: [],
}

export const REDACTED_ANSWER: Answer = { ...NOT_FOUND_ANSWER, answerType: 'redacted' }

/** Returns the distinct ids of the memories that `answer` is derived from. */
export function listSourceIds({ citedMemoryIds, earlierMemoryIds }: Answer): string[] {
  return [...new Set([...citedMemoryIds, ...earlierMemoryIds])]
}

/** Removes from `question` everything derived from the deleted memory. */
export function redactQuestion(question: Question, deletedMemoryId: string): Question {
  const sourceIds = listSourceIds(question)
  return sourceIds.includes(deletedMemoryId) ? { ...question, ...REDACTED_ANSWER } : question
}
