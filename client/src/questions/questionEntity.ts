import type { Question } from '@memory-companion/domain/question'
import type { SyncedEntity } from '../sync/syncedEntity'

export const questionEntity: SyncedEntity<Question> = {
  tableName: 'questions',
  topics: ['questions'],
  getPulledRows: (page) => page.questions,
}
