import type { AiProvider } from '@memory-companion/server/interfaces/aiProvider'
import OpenAI, { APIConnectionError, APIError, APIUserAbortError } from 'openai'
import { zodResponseFormat } from 'openai/helpers/zod'
import { AiProviderError } from './aiProviderError'
import { parseCompletion } from './parseCompletion'
import { createAskPrompt, createOrganizePrompt, type Prompt } from './prompts'

type MaxTokensField = 'max_tokens' | 'max_completion_tokens'

export interface OpenAiCompatibleOptions {
  /** The URL before `/chat/completions`. */
  baseUrl: string
  model: string
  apiKey?: string
  externalName: string | null
  /** False for a model that accepts only text. */
  shouldSendImages: boolean
  maxTokens: number
  maxTokensField?: MaxTokensField
}

/** A client of the Chat Completions protocol, as served by OpenAI, Ollama, llama.cpp and others. */
export function createOpenAiCompatibleProvider(options: OpenAiCompatibleOptions): AiProvider {
  const { baseUrl, model, externalName, shouldSendImages, maxTokens } = options
  const maxTokensField = options.maxTokensField ?? getDefaultMaxTokensField(baseUrl)
  const client = createClient(options)

  async function requestJson(
    { instructions, data, replySchema }: Prompt,
    image: Uint8Array | null,
    signal: AbortSignal,
  ): Promise<unknown> {
    const body: OpenAI.ChatCompletionCreateParamsNonStreaming = {
      model,
      [maxTokensField]: maxTokens,
      response_format: zodResponseFormat(replySchema, 'reply'),
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: image && shouldSendImages ? attachImage(data, image) : data },
      ],
    }
    const completion = await client.chat.completions
      .create(body, { signal })
      .catch((error: unknown) => {
        throw new AiProviderError(getErrorCode(error))
      })
    return parseCompletion(completion)
  }

  return {
    externalName,
    organize: (image, context, signal) => requestJson(createOrganizePrompt(context), image, signal),
    ask: (question, candidates, signal) =>
      requestJson(createAskPrompt(question, candidates), null, signal),
  }
}

function createClient({ baseUrl, apiKey }: OpenAiCompatibleOptions): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    // The client requires a key. A null header removes it from the requests.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    // The server owns the retry schedule.
    maxRetries: 0,
    // The client's log contains request bodies.
    logLevel: 'off',
  })
}

/** OpenAI's reasoning models reject `max_tokens`, and Ollama ignores `max_completion_tokens`. */
function getDefaultMaxTokensField(baseUrl: string): MaxTokensField {
  return new URL(baseUrl).hostname.endsWith('.openai.com') ? 'max_completion_tokens' : 'max_tokens'
}

function attachImage(text: string, jpeg: Uint8Array): OpenAI.ChatCompletionContentPart[] {
  const url = `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`
  return [
    { type: 'text', text },
    { type: 'image_url', image_url: { url } },
  ]
}

function getErrorCode(error: unknown): string {
  if (error instanceof APIUserAbortError) return 'aborted'
  if (error instanceof APIConnectionError) return 'connection_failed'
  return error instanceof APIError ? `http_${String(error.status)}` : 'invalid_response'
}
