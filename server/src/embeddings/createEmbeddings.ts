import type { Clock } from '@memory-companion/domain/clock'
import { callWithTimeout } from '../ai/callWithTimeout'
import type { EmbeddingProvider } from '../interfaces/embeddingProvider'
import { REFERENCE_SENTENCES } from './referenceSentences'
import { getMean, getSignBits, normalizeVector } from './vectors'

export interface Embedding {
  /** A unit vector. */
  vector: number[]
  signBits: string
}

interface Calibration {
  referenceVectors: number[][]
  /** The mean of `referenceVectors`. Without centering, most sign bits are the same for all texts. */
  centroid: number[]
}

class EmbeddingDimensionError extends Error {}

const calibrationCache = new WeakMap<EmbeddingProvider, Promise<Calibration>>()

/** Returns one embedding for each of `texts`. Throws if the provider fails or times out. */
export async function createEmbeddings(
  provider: EmbeddingProvider,
  clock: Clock,
  texts: string[],
  timeoutMs?: number,
): Promise<{ embeddings: Embedding[]; referenceVectors: number[][] }> {
  const [{ referenceVectors, centroid }, vectors] = await callWithTimeout(
    clock,
    (signal) => Promise.all([getCalibration(provider, clock), provider.embedTexts(texts, signal)]),
    timeoutMs,
  )
  if (vectors.some((vector) => vector.length !== centroid.length)) {
    calibrationCache.delete(provider)
    throw new EmbeddingDimensionError(`Expected vectors of dimension ${centroid.length}`)
  }
  const embeddings = vectors
    .map(normalizeVector)
    .map((vector) => ({ vector, signBits: getSignBits(vector, centroid) }))
  return { embeddings, referenceVectors }
}

/** The request has its own timeout, so it completes even if the query that started it times out. */
function getCalibration(provider: EmbeddingProvider, clock: Clock): Promise<Calibration> {
  let calibration = calibrationCache.get(provider)
  if (!calibration) {
    calibration = requestCalibration(provider, clock)
    calibrationCache.set(provider, calibration)
    calibration.catch(() => calibrationCache.delete(provider))
  }
  return calibration
}

async function requestCalibration(provider: EmbeddingProvider, clock: Clock): Promise<Calibration> {
  const vectors = await callWithTimeout(clock, (signal) =>
    provider.embedTexts(REFERENCE_SENTENCES, signal),
  )
  const referenceVectors = vectors.map(normalizeVector)
  const [firstVector = []] = referenceVectors
  const centroid = firstVector.map((_, index) =>
    getMean(referenceVectors.map((vector) => vector[index] ?? 0)),
  )
  return { referenceVectors, centroid }
}
