import type { Memory } from '@memory-companion/domain/memory'
import type { SearchRequest } from '@memory-companion/domain/search'
import { searchMemories } from '@memory-companion/recall/searchMemories'
import { getAccount } from '../account/getAccount'
import type { Services } from '../services'
import { createPostgresTermIndex } from './postgresTermIndex'

export type SearchServices = Pick<Services, 'db' | 'clock' | 'config' | 'ai'>

export async function searchLibrary(
  services: SearchServices,
  userId: string,
  request: SearchRequest,
): Promise<Memory[]> {
  const needsTimeZone = Boolean(request.fromDate ?? request.toDate)
  const timeZone = needsTimeZone ? (await getAccount(services, userId)).timeZone : 'UTC'
  return searchMemories(createPostgresTermIndex(services.db, userId), request, timeZone)
}
