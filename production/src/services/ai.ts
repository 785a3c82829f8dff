import type { AiProvider } from '@memory-companion/server/interfaces/aiProvider'
import type { EmbeddingProvider } from '@memory-companion/server/interfaces/embeddingProvider'
import { z } from 'zod'
import { httpUrlSchema, isSecureUrl } from '../settings/settingSchemas'

const booleanSchema = z.stringbool('Expected true or false')

export const aiSettingsSchema = z
  .object({
    AI_PROVIDER: z.literal('openai-compatible', 'Expected openai-compatible'),
    AI_BASE_URL: httpUrlSchema,
    AI_MODEL: z.string('Expected the name of a model'),
    AI_EMBEDDING_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    AI_PROVIDER_NAME: z.string().optional(),
    AI_SELF_HOSTED: booleanSchema.default(false),
    AI_SEND_IMAGES: booleanSchema.default(true),
    AI_MAX_TOKENS: z.coerce.number('Expected a positive integer').int().positive().default(2000),
    AI_MAX_TOKENS_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).optional(),
  })
  .refine(({ AI_BASE_URL, AI_SELF_HOSTED }) => AI_SELF_HOSTED || isSecureUrl(AI_BASE_URL), {
    path: ['AI_BASE_URL'],
    error: 'Expected https://, except for a loopback host or with AI_SELF_HOSTED=true',
  })

export async function createAiProvider(
  settings: z.infer<typeof aiSettingsSchema>,
): Promise<AiProvider> {
  const { createOpenAiCompatibleProvider } =
    await import('@memory-companion/adapters/ai/openAiCompatibleProvider')
  const providerName = settings.AI_PROVIDER_NAME ?? new URL(settings.AI_BASE_URL).hostname
  return createOpenAiCompatibleProvider({
    baseUrl: settings.AI_BASE_URL,
    model: settings.AI_MODEL,
    apiKey: settings.AI_API_KEY,
    // A loopback URL does not waive consent, because it can be a relay to a third party.
    externalName: settings.AI_SELF_HOSTED ? null : providerName,
    shouldSendImages: settings.AI_SEND_IMAGES,
    maxTokens: settings.AI_MAX_TOKENS,
    maxTokensField: settings.AI_MAX_TOKENS_FIELD,
  })
}

/** There is no separate URL, because users consent to one recipient. */
export async function createEmbeddingProvider(
  settings: z.infer<typeof aiSettingsSchema>,
): Promise<EmbeddingProvider | null> {
  if (!settings.AI_EMBEDDING_MODEL) return null
  const { createOpenAiCompatibleEmbeddings } =
    await import('@memory-companion/adapters/ai/openAiCompatibleEmbeddings')
  return createOpenAiCompatibleEmbeddings({
    baseUrl: settings.AI_BASE_URL,
    model: settings.AI_EMBEDDING_MODEL,
    apiKey: settings.AI_API_KEY,
  })
}
