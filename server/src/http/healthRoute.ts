import { AppError } from '@memory-companion/domain/appError'
import { sql } from 'kysely'
import { z } from 'zod'
import type { Services } from '../services'
import type { Api } from './api'

export function registerHealthRoute(api: Api, { db }: Pick<Services, 'db'>): void {
  const schema = {
    summary: 'Check that the database responds',
    response: { 200: z.object({ status: z.literal('ok') }) },
  }
  api.get('/health', { schema }, async () => {
    try {
      await sql`select 1`.execute(db)
    } catch (cause) {
      throw new AppError('service_unavailable', 'The database is unavailable', { cause })
    }
    return { status: 'ok' as const }
  })
}
