import { AiProviderError } from '@memory-companion/server/interfaces/aiProviderError'
import { z } from 'zod'

// Some chat templates put the opening tag in the prompt, so the reply has only the closing one.
const REASONING_PATTERN = /^.*?<\/think>/s
const CODE_FENCE_PATTERN = /```(?:json)?(.*)```/is

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
})
const completionSchema = z.object({ choices: z.array(choiceSchema) })

/** Returns the JSON value in the body of a chat completion. Throws an `AiProviderError`. */
export function parseCompletion(completion: unknown): unknown {
  const choice = completionSchema.safeParse(completion).data?.choices[0]
  if (!choice) throw new AiProviderError('invalid_response')

  const { finish_reason: finishReason, message } = choice
  if (message.refusal) throw new AiProviderError('refusal')
  if (finishReason === 'content_filter') throw new AiProviderError('content_filter')
  if (finishReason === 'length') throw new AiProviderError('token_limit_reached')
  if (!message.content) throw new AiProviderError('empty_content')

  // Plain JSON is tried first, because its strings may contain a fence or a tag.
  const value = parseJson(message.content) ?? parseJson(unwrapJson(message.content))
  if (value === null) throw new AiProviderError('invalid_json')
  return value
}

function unwrapJson(content: string): string {
  const reply = content.replace(REASONING_PATTERN, '').trim()
  return reply.startsWith('{') ? reply : (CODE_FENCE_PATTERN.exec(reply)?.[1] ?? reply)
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}
