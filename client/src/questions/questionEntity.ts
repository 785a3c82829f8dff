import type { Question } from '@memory-companion/domain/question'
import type { EntityMutation, SyncedEntity } from '../sync/syncedEntity'

export const questionEntity: SyncedEntity<Question, EntityMutation<'question'>> = {
  tableName: 'questions',
  topics: ['questions'],
  getPulledRows: (page) => page.questions,
  applyMutation: (question, { args }) =>
    question && { ...question, reportReason: args.reportReason },
}
