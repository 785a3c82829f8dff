import { addMilliseconds } from 'date-fns/addMilliseconds'
import { TimeoutError } from '../ai/callWithTimeout'
import { getRetryAfterMs } from '../ai/getRetryAfterMs'
import type { EmbeddingProvider } from '../interfaces/embeddingProvider'
import { describeError } from '../logging/describeError'
import type { Services } from '../services'
import { createEmbeddings, type Embedding } from './createEmbeddings'
import { getSimilarityThreshold } from './getSimilarityThreshold'
import { getDotProduct } from './vectors'

export const QUERY_TIMEOUT_MS = 1500
export const QUERY_BACKOFF_MS = 30_000

interface QueryEmbedding extends Embedding {
  similarityThreshold: number
}

/** A circuit breaker: after a timeout or a `Retry-After`, requests skip the endpoint. */
const backoffEndTimes = new WeakMap<EmbeddingProvider, Date>()

/** Returns null if the provider fails, exceeds `QUERY_TIMEOUT_MS`, or is in a backoff. */
export async function embedQuery(
  { clock, logger }: Pick<Services, 'clock' | 'logger'>,
  provider: EmbeddingProvider,
  query: string,
): Promise<QueryEmbedding | null> {
  const backoffEndTime = backoffEndTimes.get(provider)
  if (backoffEndTime && clock.now() < backoffEndTime) return null

  try {
    const result = await createEmbeddings(provider, clock, [query], QUERY_TIMEOUT_MS)
    const [embedding] = result.embeddings
    if (!embedding) throw new Error('embedTexts returned no vector for the query')
    const similarities = result.referenceVectors.map((referenceVector) =>
      getDotProduct(embedding.vector, referenceVector),
    )
    return { ...embedding, similarityThreshold: getSimilarityThreshold(similarities) }
  } catch (error) {
    const backoffMs = error instanceof TimeoutError ? QUERY_BACKOFF_MS : getRetryAfterMs(error)
    if (backoffMs > 0) backoffEndTimes.set(provider, addMilliseconds(clock.now(), backoffMs))
    logger.warn({ error: describeError(error) }, 'Embedding of a query failed; using keywords only')
    return null
  }
}
