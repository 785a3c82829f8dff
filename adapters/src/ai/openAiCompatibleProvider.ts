import type { AiProvider } from '@memory-companion/server/interfaces/aiProvider'
import type OpenAI from 'openai'
import { zodResponseFormat } from 'openai/helpers/zod'
import { convertClientError } from './convertClientError'
import { createClient, type EndpointOptions } from './openAiClient'
import { parseCompletion } from './parseCompletion'
import { createAskPrompt, createOrganizePrompt, type Prompt } from './prompts'

type MaxTokensField = 'max_tokens' | 'max_completion_tokens'

export interface OpenAiCompatibleOptions extends EndpointOptions {
  model: string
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
        throw convertClientError(error)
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
