import type { Account } from '@memory-companion/domain/account'
import type { EntityMutation, SyncedEntity } from '../sync/syncedEntity'

export const accountEntity: SyncedEntity<Account, EntityMutation<'account'>> = {
  tableName: 'account',
  topics: ['account'],
  getPulledRows: (page) => [page.account],

  applyMutation(account, { args }) {
    if (!account) return null
    const {
      language = account.language,
      timeZone = account.timeZone,
      aiConsent = account.aiConsent,
    } = args
    return { ...account, language, timeZone, aiConsent }
  },
}
