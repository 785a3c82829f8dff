import type { Account } from '@memory-companion/domain/account'
import type { EntityMutation, MutableEntity } from '../sync/syncedEntity'

export const accountEntity: MutableEntity<Account, EntityMutation<'account'>> = {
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
