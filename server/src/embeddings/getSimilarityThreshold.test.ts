import { expect, test } from 'vitest'
import { getSimilarityThreshold } from './getSimilarityThreshold'

const SIMILARITIES = [-0.1, 0, 0.05, 0.1, 0.15]

test("the threshold follows the model's similarity scale", () => {
  const compressSimilarity = (similarity: number) => 0.8 + 0.2 * similarity

  expect(getSimilarityThreshold(SIMILARITIES.map(compressSimilarity))).toBeCloseTo(
    compressSimilarity(getSimilarityThreshold(SIMILARITIES)),
  )
})

test('the threshold is five standard deviations above the mean', () => {
  expect(getSimilarityThreshold([0, 0.2])).toBeCloseTo(0.6)
})

test('the threshold keeps a margin if the references do not vary', () => {
  expect(getSimilarityThreshold([0.5, 0.5])).toBeCloseTo(0.65)
})
