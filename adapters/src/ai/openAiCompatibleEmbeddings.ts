import { AiProviderError } from '@memory-companion/server/interfaces/aiProviderError'
import type { EmbeddingProvider } from '@memory-companion/server/interfaces/embeddingProvider'
import { z } from 'zod'
import { convertClientError } from './convertClientError'
import { createClient, type EndpointOptions } from './openAiClient'

const responseSchema = z.object({
  data: z.array(
    z.object({
      // A server that serializes protocol buffers omits a zero.
      index: z.int().default(0),
      embedding: z.array(z.number()).refine((vector) => vector.some((value) => value !== 0)),
    }),
  ),
})

/** A client of the `/embeddings` route of an OpenAI-compatible server. */
export function createOpenAiCompatibleEmbeddings(
  options: EndpointOptions & { model: string },
): EmbeddingProvider {
  const { model } = options
  const client = createClient(options)
  return {
    model,
    async embedTexts(texts, signal) {
      // Without `encoding_format`, the client requests base64 and decodes any reply as such.
      const response = await client.embeddings
        .create({ model, input: texts, encoding_format: 'float' }, { signal })
        .catch((error: unknown) => {
          throw convertClientError(error)
        })
      return parseVectors(response, texts.length)
    },
  }
}

function parseVectors(response: unknown, expectedCount: number): number[][] {
  const items = responseSchema.safeParse(response).data?.data ?? []
  items.sort((first, second) => first.index - second.index)
  const dimension = items[0]?.embedding.length
  const isValid =
    items.length === expectedCount &&
    items.every((item, index) => item.index === index && item.embedding.length === dimension)
  if (!isValid) throw new AiProviderError('invalid_response')
  return items.map(({ embedding }) => embedding)
}
