import type { AnswerReport } from '@memory-companion/domain/question'
import type { UserWrite } from '../sync/userWrite'
import { redactIfSourceIsMissing } from './redactIfSourceIsMissing'

/**
 * Marks the question as reported, and inserts it first if it was answered offline. The report has no
 * copy of the answer, so redacting the question also redacts the report.
 */
export async function handleAnswerReport(write: UserWrite, report: AnswerReport): Promise<void> {
  const { tx, userId, version, now } = write
  const question = await redactIfSourceIsMissing(write, report)
  const reportColumns = { reportReason: report.reportReason, reportedAt: now, version }
  await tx
    .insertInto('questions')
    .values({ ...question, ...reportColumns, userId })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(reportColumns))
    .execute()
}
