import type { AiStateTransition } from '@memory-companion/domain/monitoring'

export interface Monitoring {
  reportError(error: unknown): void
  /** Tags the following reports with `transition`. */
  recordAiStateTransition(transition: AiStateTransition): void
}
