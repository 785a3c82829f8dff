import { removeUnstorableCharacters } from '@memory-companion/domain/fieldSchemas'
import { MAX_LENGTH } from '@memory-companion/domain/limits'
import type { Memory } from '@memory-companion/domain/memory'
import { NOT_FOUND_ANSWER, type Answer } from '@memory-companion/domain/question'
import { isAnswerSupported } from '@memory-companion/recall/isAnswerSupported'
import { quoteAnswer } from '@memory-companion/recall/quoteAnswer'
import type { CandidateRelevance, RecallResult } from '@memory-companion/recall/recallMemories'
import { z } from 'zod'
import { callWithTimeout } from '../ai/callWithTimeout'
import type { AskCandidate, AskQuestion } from '../interfaces/aiProvider'
import type { Services } from '../services'

const replySchema = z.object({
  answer: z.string().max(MAX_LENGTH.answer).overwrite(removeUnstorableCharacters).trim(),
  citedIds: z.array(z.unknown()),
})

/** Asks the provider and verifies its reply. Throws if the provider fails or times out. */
export async function generateAnswer(
  { ai, clock }: Pick<Services, 'ai' | 'clock'>,
  question: AskQuestion,
  recallResult: RecallResult,
): Promise<Answer> {
  const sharedMemories = recallResult.candidates.filter((memory) => !memory.keepFromAi)
  if (sharedMemories.length === 0 || recallResult.sources.some((memory) => memory.keepFromAi)) {
    return quoteAnswer(recallResult, question.text)
  }

  const candidates = sharedMemories.map((memory) => createCandidate(memory, recallResult))
  const reply = replySchema.parse(
    await callWithTimeout(clock, (signal) => ai.ask(question, candidates, signal)),
  )
  const sources = [...new Set(reply.citedIds)].flatMap((citedId) =>
    sharedMemories.filter(({ id }) => id === citedId),
  )
  const [mainSource] = sources
  if (!mainSource) return NOT_FOUND_ANSWER
  if (isReplaced(mainSource, recallResult)) return quoteAnswer(recallResult, question.text)

  const earlier = mainSource.id === recallResult.sources[0]?.id ? recallResult.earlier : []
  const quotedAnswer = quoteAnswer({ sources, earlier }, question.text)
  const isUsable = reply.answer !== '' && isAnswerSupported(reply.answer, sources, question)
  if (isUsable) return { ...quotedAnswer, answer: reply.answer, answerType: 'generated' }

  // Similarity and a rejected reply are no evidence that a memory answers the question.
  const citesSemanticOnly = sources.some(({ id }) => recallResult.semanticOnlyIds.includes(id))
  return citesSemanticOnly ? quoteAnswer(recallResult, question.text) : quotedAnswer
}

/** A model may overrule an inferred update, but not one that the user declared. */
function isReplaced(memory: Memory, { sources, earlier }: RecallResult): boolean {
  return (
    includesMemory(earlier, memory) &&
    [...sources, ...earlier].some(({ replacesId }) => replacesId === memory.id)
  )
}

function createCandidate(memory: Memory, recallResult: RecallResult): AskCandidate {
  const { id, text, note, placeName, personName, detail, photoText, aiSummary, tags } = memory
  const { createdAt, takenAt } = memory
  const content = { text, note, placeName, personName, detail, photoText, aiSummary, tags }
  return { id, ...content, createdAt, takenAt, relevance: getRelevance(memory, recallResult) }
}

function getRelevance(memory: Memory, { sources, earlier }: RecallResult): CandidateRelevance {
  if (includesMemory(sources, memory)) return 'answer'
  return includesMemory(earlier, memory) ? 'superseded' : 'related'
}

function includesMemory(memories: Memory[], { id }: Memory): boolean {
  return memories.some((memory) => memory.id === id)
}
