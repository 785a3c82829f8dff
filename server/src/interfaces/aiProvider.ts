import type { Language } from '@memory-companion/domain/account'
import type { Memory, TextField } from '@memory-companion/domain/memory'
import type { CandidateRelevance } from '@memory-companion/recall/recallMemories'

export interface UserLocale {
  language: Language
  timeZone: string
  /** The user's local date, as YYYY-MM-DD. */
  today: string
}

export interface OrganizeContext extends UserLocale, Pick<Memory, TextField | 'photoText'> {
  /** Frequent tags of the library, for the model to reuse. */
  existingTags: string[]
}

export interface AskQuestion extends UserLocale {
  text: string
}

export type AskCandidate = Pick<
  Memory,
  TextField | 'id' | 'photoText' | 'aiSummary' | 'tags' | 'createdAt' | 'takenAt'
> & { relevance: CandidateRelevance }

/** A model. Replies are untrusted: the server validates them, and `signal` aborts at the timeout. */
export interface AiProvider {
  /** The name that users consent to. Null if the model runs on our own server, which needs none. */
  externalName: string | null
  /** Resolves to `{ summary, tags, kind }`. `image` is a JPEG. */
  organize(
    image: Uint8Array | null,
    context: OrganizeContext,
    signal: AbortSignal,
  ): Promise<unknown>
  /** Resolves to `{ answer, citedIds }`. `candidates` are ordered best first. */
  ask(question: AskQuestion, candidates: AskCandidate[], signal: AbortSignal): Promise<unknown>
}
