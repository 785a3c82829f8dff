import type { Question } from '@memory-companion/domain/question'

export interface AskTables {
  questions: Question & { userId: string; version: number; reportedAt: string | null }
}
