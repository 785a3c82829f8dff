import { searchRequestSchema, searchResponseSchema } from '@memory-companion/domain/search'
import type { SignedInApi } from '../http/api'
import { searchLibrary, type SearchServices } from './searchLibrary'

export function registerSearchRoutes(api: SignedInApi, services: SearchServices): void {
  const schema = {
    summary: 'Search memories by keywords, kind, collection and date',
    body: searchRequestSchema,
    response: { 200: searchResponseSchema },
  }
  const config = { handlerChecksSession: true }
  api.post('/search', { schema, config }, async ({ userId, sessionId, body }) => ({
    memories: await searchLibrary(services, { userId, sessionId }, body),
  }))
}
