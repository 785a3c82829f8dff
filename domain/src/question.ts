import { z } from 'zod'
import { createRequiredTextSchema, idSchema } from './fieldSchemas'
import { MAX_LENGTH } from './limits'

export const newQuestionSchema = z.object({
  id: idSchema.optional().describe('Idempotency key: a repeated id returns the stored answer'),
  text: createRequiredTextSchema(MAX_LENGTH.question),
})
export type NewQuestion = z.infer<typeof newQuestionSchema>

export const questionSchema = z.object({
  id: z.uuid(),
  text: z.string(),
  answer: z.string().describe('Empty when `answerType` is `redacted`'),
  answerType: z
    .enum(['generated', 'quoted', 'notFound', 'redacted'])
    .describe('`redacted`: a cited memory was deleted'),
  citedMemoryIds: z.array(z.uuid()).describe('The main source first'),
  earlierMemoryIds: z.array(z.uuid()).describe('Memories superseded by the main source'),
  createdAt: z.iso.datetime(),
})
export type Question = z.infer<typeof questionSchema>

export type Answer = Pick<Question, 'answer' | 'answerType' | 'citedMemoryIds' | 'earlierMemoryIds'>

/** The server and the app each supply the text, in the user's language. */
export const NOT_FOUND_ANSWER: Answer = {
  answer: '',
  answerType: 'notFound',
  citedMemoryIds: [],
  earlierMemoryIds: [],
}

export const REDACTED_ANSWER: Answer = { ...NOT_FOUND_ANSWER, answerType: 'redacted' }

/** Removes from `question` everything derived from the deleted memory. */
export function redactQuestion(question: Question, deletedMemoryId: string): Question {
  const sourceIds = [...question.citedMemoryIds, ...question.earlierMemoryIds]
  return sourceIds.includes(deletedMemoryId) ? { ...question, ...REDACTED_ANSWER } : question
}
