/** An embedding model at the endpoint of the `AiProvider`, so that one consent covers both. */
export interface EmbeddingProvider {
  /** Stored with each vector. Vectors of different models are never compared. */
  model: string
  /** Resolves to one non-zero vector for each of `texts`, in order and all of one dimension. */
  embedTexts(texts: string[], signal: AbortSignal): Promise<number[][]>
}
