import {
  newQuestionSchema,
  questionSchema,
  type Question,
  type ReportReason,
} from '@memory-companion/domain/question'
import { quoteAnswer } from '@memory-companion/recall/quoteAnswer'
import { recallMemories } from '@memory-companion/recall/recallMemories'
import { hasErrorCode, isTransientError } from '../api/apiErrors'
import type { LibraryContext } from '../libraryContext'
import { insertQuestion, selectQuestions } from '../questions/questionQueries'
import { createLocalTermIndex } from '../search/localTermIndex'
import { parseRequest } from '../search/parseRequest'
import { commitMutation } from '../sync/outbox'

export interface Ask {
  /**
   * Asks the server, or quotes the local library if the server cannot answer. A local `notFound`
   * has an empty `answer`. Throws `question_limit_reached` and `invalid_input`.
   */
  askQuestion(text: string): Promise<Question>
  /** Returns the most recent questions, oldest first. */
  listQuestions(): Promise<Question[]>
  /** Queues a report for the operator, with the question and its answer. */
  reportAnswer(question: Question, reportReason: ReportReason): Promise<void>
}

type QuestionInput = Pick<Question, 'id' | 'text'>

// Exceeds the 20 seconds after which the server stops waiting for its provider and quotes.
const ASK_TIMEOUT_MS = 30_000
const MAX_HISTORY_LENGTH = 200

export function createAsk(context: LibraryContext): Ask {
  const { db, platform } = context
  return {
    async askQuestion(inputText) {
      const { text } = parseRequest(newQuestionSchema, { text: inputText })
      // If only the response was lost, the next pull replaces the local answer with the same id.
      const input = { id: platform.generateUuid(), text }
      if (!(await platform.network.isOnline())) return askLocally(context, input)
      try {
        return await askServer(context, input)
      } catch (error) {
        if (!isTransientError(error) && !hasErrorCode(error, 'unauthorized')) throw error
        return askLocally(context, input)
      }
    },

    async listQuestions() {
      const questions = await db.runRead((reader) => selectQuestions(reader, MAX_HISTORY_LENGTH))
      return questions.reverse()
    },

    reportAnswer: (question, reportReason) =>
      commitMutation(context, 'question.report', { ...question, reportReason }),
  }
}

async function askServer(context: LibraryContext, input: QuestionInput): Promise<Question> {
  await context.pushPending()
  const question = await context.api.sendRequest({
    method: 'POST',
    path: '/v1/ask',
    body: input,
    responseSchema: questionSchema,
    signal: context.closeSignal,
    timeoutMs: ASK_TIMEOUT_MS,
  })
  await context.db.runTransaction((tx) => insertQuestion(tx, question))
  return question
}

function askLocally({ db, platform }: LibraryContext, input: QuestionInput): Promise<Question> {
  return db.runTransaction(async (tx) => {
    const now = platform.clock.now()
    const recallResult = await recallMemories(createLocalTermIndex(tx), {
      text: input.text,
      now,
      timeZone: platform.getTimeZone(),
    })
    const answer = quoteAnswer(recallResult, input.text)
    const question = { ...input, ...answer, reportReason: null, createdAt: now.toISOString() }
    await insertQuestion(tx, question)
    return question
  })
}
