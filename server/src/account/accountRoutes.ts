import { z } from 'zod'
import type { SignedInApi } from '../http/api'
import type { UserWriteServices } from '../sync/userWrite'
import { deleteAccount } from './deleteAccount'

export function registerAccountRoutes(api: SignedInApi, services: UserWriteServices): void {
  const schema = {
    summary: 'Delete the account and revoke all of its sessions',
    response: { 204: z.undefined() },
  }
  api.delete('/account', { schema }, async ({ userId }, reply) => {
    await deleteAccount(services, userId)
    return reply.status(204).send()
  })
}
