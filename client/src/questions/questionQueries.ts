import { redactQuestion, type Question } from '@memory-companion/domain/question'
import type { SqlReader, Transaction } from '../db/localDatabase'

const SOURCE_IDS_SQL = `
  SELECT value FROM json_each(questions.data, '$.citedMemoryIds')
  UNION ALL SELECT value FROM json_each(questions.data, '$.earlierMemoryIds')`

interface QuestionRow {
  data: string
  deletedSourceId: string | null
}

/**
 * Returns the newest `limit` questions, newest first. An answer whose source is deleted is redacted
 * on read, because the server's redaction cannot arrive while the device is offline.
 */
export async function selectQuestions(reader: SqlReader, limit: number): Promise<Question[]> {
  const rows = await reader.queryRows<QuestionRow>(
    `SELECT data,
       (SELECT id FROM memories WHERE id IN (${SOURCE_IDS_SQL}) AND deleted_at IS NOT NULL)
         AS deletedSourceId
     FROM questions ORDER BY created_at DESC, rowid DESC LIMIT ?`,
    [limit],
  )
  return rows.map(parseQuestionRow)
}

/** Keeps an existing row, because a pull may already have stored a redacted version. */
export async function insertQuestion(tx: Transaction, question: Question): Promise<void> {
  await tx.executeSql('INSERT OR IGNORE INTO questions (id, data) VALUES (?, ?)', [
    question.id,
    JSON.stringify(question),
  ])
  tx.markChanged('questions')
}

/** Erases the stored answers that cite `memoryIds`, including answers the server never saw. */
export async function redactStoredQuestions(tx: Transaction, memoryIds: string[]): Promise<void> {
  if (memoryIds.length === 0) return
  const rows = await tx.queryRows<QuestionRow>(
    `SELECT data,
       (SELECT value FROM (${SOURCE_IDS_SQL}) WHERE value IN (SELECT value FROM json_each(?)))
         AS deletedSourceId
     FROM questions WHERE deletedSourceId IS NOT NULL`,
    [JSON.stringify(memoryIds)],
  )
  await tx.executeSql(
    `UPDATE questions SET data = value FROM json_each(?) WHERE questions.id = value ->> 'id'`,
    [JSON.stringify(rows.map(parseQuestionRow))],
  )
}

function parseQuestionRow({ data, deletedSourceId }: QuestionRow): Question {
  const question = JSON.parse(data) as Question
  return deletedSourceId ? redactQuestion(question, deletedSourceId) : question
}
