import { getMean } from './vectors'

const MIN_STANDARD_DEVIATIONS = 5
/** The share of the distance from the mean to 1. It applies if the references barely vary. */
const MIN_RELATIVE_MARGIN = 0.3

/**
 * Returns the cosine similarity that a match must exceed, given the query's similarities to
 * unrelated sentences. Models score unrelated text differently, so no absolute value is assumed.
 */
export function getSimilarityThreshold(referenceSimilarities: number[]): number {
  const mean = getMean(referenceSimilarities)
  const variance = getMean(referenceSimilarities.map((similarity) => (similarity - mean) ** 2))
  return (
    mean + Math.max(MIN_STANDARD_DEVIATIONS * Math.sqrt(variance), MIN_RELATIVE_MARGIN * (1 - mean))
  )
}
