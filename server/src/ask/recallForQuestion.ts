import type { Account } from '@memory-companion/domain/account'
import { recallMemories, type RecallResult } from '@memory-companion/recall/recallMemories'
import { findSimilarMemories, type SimilarityServices } from '../embeddings/findSimilarMemories'
import { createPostgresTermIndex } from '../search/postgresTermIndex'

/** Retrieves Ask's candidates by keywords and, if an embedding model is configured, by meaning. */
export function recallForQuestion(
  services: SimilarityServices,
  account: Account,
  text: string,
): Promise<RecallResult> {
  return recallMemories(
    createPostgresTermIndex(services.db, account.id),
    { text, now: services.clock.now(), timeZone: account.timeZone },
    (sources) => findSimilarMemories(services, account, { query: text }, sources),
  )
}
