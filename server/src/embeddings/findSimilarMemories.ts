import type { Account } from '@memory-companion/domain/account'
import { canUseAi } from '@memory-companion/domain/aiConsent'
import type { Memory } from '@memory-companion/domain/memory'
import type { SearchRequest } from '@memory-companion/domain/search'
import { createDateFilter } from '@memory-companion/recall/dates/dateFilter'
import { sql, type RawBuilder } from 'kysely'
import { createPostgresTermIndex } from '../search/postgresTermIndex'
import type { Services } from '../services'
import { embedQuery } from './embedQuery'
import { decodeVector, getDotProduct } from './vectors'

export const SHORTLIST_SIZE = 300
const MAX_RESULT_COUNT = 10
const LETTER_PATTERN = /\p{L}/u

export type SimilarityServices = Pick<Services, 'db' | 'clock' | 'logger' | 'embeddings'>

/**
 * Returns the memories that match `request` by meaning, best first. The query is not sent if one of
 * its `keywordResults` is kept from AI, because it then has that memory's words.
 */
export async function findSimilarMemories(
  services: SimilarityServices,
  account: Account,
  request: SearchRequest,
  keywordResults: Memory[],
): Promise<Memory[]> {
  const { db, embeddings: provider } = services
  if (!provider || !LETTER_PATTERN.test(request.query)) return []
  if (!canUseAi(account) || keywordResults.some((memory) => memory.keepFromAi)) return []

  const embeddingRows = db
    .selectFrom('memoryEmbeddings')
    .select('memoryId')
    .where('userId', '=', account.id)
    .where('model', '=', provider.model)
    .where(createFilterCondition(account, request))
  if (!(await embeddingRows.limit(1).executeTakeFirst())) return []
  const query = await embedQuery(services, provider, request.query)
  if (!query) return []

  const shortlist = await embeddingRows
    .select('vector')
    // XOR fails on bit strings of different lengths.
    .where(sql`length(sign_bits)`, '=', query.signBits.length)
    .orderBy(sql`bit_count(sign_bits # ${query.signBits}::varbit)`)
    .limit(SHORTLIST_SIZE)
    .execute()
  const memoryIds = shortlist
    .map(({ memoryId, vector }) => ({
      memoryId,
      similarity: getDotProduct(query.vector, decodeVector(vector)),
    }))
    .filter(({ similarity }) => similarity > query.similarityThreshold)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ memoryId }) => memoryId)

  const memories = await createPostgresTermIndex(db, account.id).getMemories(memoryIds)
  return memories.sort(
    (first, second) => memoryIds.indexOf(first.id) - memoryIds.indexOf(second.id),
  )
}

/** Filters apply before the shortlist, which excluded memories could otherwise fill. */
function createFilterCondition(
  account: Account,
  { kind, collectionId, fromDate, toDate }: SearchRequest,
): RawBuilder<boolean> {
  const conditions: RawBuilder<unknown>[] = []
  if (kind) conditions.push(sql`kind = ${kind}`)
  if (collectionId) conditions.push(sql`collection_id = ${collectionId}`)
  if (fromDate || toDate) {
    const { createdAt, takenAt } = createDateFilter({ fromDate, toDate }, account.timeZone)
    conditions.push(sql`(
      (created_at >= ${createdAt.from} and created_at < ${createdAt.to})
      or (taken_at >= ${takenAt.from} and taken_at < ${takenAt.to}))`)
  }
  if (conditions.length === 0) return sql`true`
  return sql`memory_id in (
    select id from memories where user_id = ${account.id} and ${sql.join(conditions, sql` and `)})`
}
