import { newQuestionSchema, questionSchema } from '@memory-companion/domain/question'
import type { SignedInApi } from '../http/api'
import { answerQuestion, type AskServices } from './answerQuestion'

export function registerAskRoutes(api: SignedInApi, services: AskServices): void {
  const schema = {
    summary: 'Answer a question from the saved memories, and cite them',
    body: newQuestionSchema,
    response: { 200: questionSchema },
  }
  api.post('/ask', { schema }, ({ userId, body }) => answerQuestion(services, userId, body))
}
