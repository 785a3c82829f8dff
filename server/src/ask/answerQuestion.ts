import { randomUUID } from 'node:crypto'
import type { Account } from '@memory-companion/domain/account'
import { canUseAi } from '@memory-companion/domain/aiConsent'
import type { NewQuestion, Question } from '@memory-companion/domain/question'
import { quoteAnswer } from '@memory-companion/recall/quoteAnswer'
import { getAccount } from '../account/getAccount'
import { getUserLocale } from '../ai/getUserLocale'
import { describeError } from '../logging/describeError'
import type { Services } from '../services'
import { withUserWrite, type UserWriteServices } from '../sync/userWrite'
import { generateAnswer } from './generateAnswer'
import { chargeQuestion, refundQuestion } from './questionQuota'
import { recallForQuestion } from './recallForQuestion'
import { findQuestion, storeQuestion, type PreparedAnswer } from './storeQuestion'

export type AskServices = UserWriteServices & Pick<Services, 'embeddings'>

export async function answerQuestion(
  services: AskServices,
  userId: string,
  { id = randomUUID(), text }: NewQuestion,
): Promise<Question> {
  const { db, clock } = services
  const storedQuestion = await findQuestion(db, userId, id)
  if (storedQuestion) return storedQuestion

  // The charge precedes the provider call, so concurrent questions cannot exceed the limit.
  const account = await getAccount(services, userId)
  const charge = await chargeQuestion(db, account, clock.now())
  try {
    const prepared = await prepareAnswer(services, account, text)
    return await withUserWrite(services, userId, async (write) => {
      const duplicate = await findQuestion(write.tx, userId, id)
      if (duplicate || prepared.hasProviderFailed) await refundQuestion(write.tx, charge)
      return duplicate ?? storeQuestion(write, { id, text }, prepared)
    })
  } catch (error) {
    await refundQuestion(db, charge)
    throw error
  }
}

async function prepareAnswer(
  services: AskServices,
  account: Account,
  text: string,
): Promise<PreparedAnswer> {
  const now = services.clock.now()
  const recallResult = await recallForQuestion(services, account, text)
  const { candidates } = recallResult
  try {
    const question = { text, ...getUserLocale(account, now) }
    const answer = canUseAi(account)
      ? await generateAnswer(services, question, recallResult)
      : quoteAnswer(recallResult, text)
    return { answer, candidates, hasProviderFailed: false }
  } catch (error) {
    services.logger.warn({ error: describeError(error) }, 'AiProvider.ask failed')
    return { answer: quoteAnswer(recallResult, text), candidates, hasProviderFailed: true }
  }
}
