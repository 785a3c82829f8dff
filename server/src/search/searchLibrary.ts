import type { Memory } from '@memory-companion/domain/memory'
import type { SearchRequest } from '@memory-companion/domain/search'
import { DEFAULT_RESULT_LIMIT, searchMemories } from '@memory-companion/recall/searchMemories'
import { getAccount } from '../account/getAccount'
import { assertSessionIsActive, type SessionKey } from '../auth/activeSession'
import { findSimilarMemories, type SimilarityServices } from '../embeddings/findSimilarMemories'
import type { Services } from '../services'
import { createPostgresTermIndex } from './postgresTermIndex'

export type SearchServices = SimilarityServices & Pick<Services, 'config' | 'ai'>

/**
 * Returns the keyword results in their own order, followed by those that match only by meaning.
 * Throws `unauthorized` if `session` is revoked.
 */
export async function searchLibrary(
  services: SearchServices,
  session: SessionKey,
  request: SearchRequest,
): Promise<Memory[]> {
  const { userId, sessionId } = session
  const needsTimeZone = Boolean(request.fromDate ?? request.toDate)
  const timeZone = needsTimeZone ? (await getAccount(services, userId)).timeZone : 'UTC'
  const index = createPostgresTermIndex(services.db, userId, sessionId)
  const keywordResults = await searchMemories(index, request, timeZone)
  // The index returns no memory to a revoked session, so any result proves that it is active.
  if (keywordResults.length === 0) await assertSessionIsActive(services.db, session)

  const { limit = DEFAULT_RESULT_LIMIT } = request
  if (!services.embeddings || keywordResults.length >= limit) return keywordResults

  const account = await getAccount(services, userId)
  const similarMemories = await findSimilarMemories(services, account, request, keywordResults)
  const keywordIds = new Set(keywordResults.map(({ id }) => id))
  return [...keywordResults, ...similarMemories.filter(({ id }) => !keywordIds.has(id))].slice(
    0,
    limit,
  )
}
