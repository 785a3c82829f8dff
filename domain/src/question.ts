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

/** Removes from `question` everything derived from the deleted memory. */
export function redactQuestion(question: Question, deletedMemoryId: string): Question {
  const sourceIds = [...question.citedMemoryIds, ...question.earlierMemoryIds]
  if (!sourceIds.includes(deletedMemoryId)) return question
  return {
    ...question,
    answer: '',
    answerType: 'redacted',
    citedMemoryIds: [],
    earlierMemoryIds: [],
  }
}
