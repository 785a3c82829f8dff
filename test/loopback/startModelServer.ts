import type { IncomingHttpHeaders } from 'node:http'
import { startHttpServer } from './startHttpServer'

export interface ModelRequest {
  headers: IncomingHttpHeaders
  body: any
  /** The parsed JSON text of the user message. */
  data: any
}

export interface ModelResponse {
  status?: number
  headers?: Record<string, string>
  /** A string is sent as it is. */
  body: unknown
}

type Responder = (request: ModelRequest) => ModelResponse | Promise<ModelResponse>

/** Starts a fake Chat Completions server. By default it echoes the memory or the first candidate. */
export async function startModelServer() {
  const requests: ModelRequest[] = []
  let createResponse: Responder = createEchoResponse

  const server = await startHttpServer(async ({ method, url, headers }, bytes, response) => {
    if (method !== 'POST' || url !== '/v1/chat/completions') return response.writeHead(404).end()
    const body = JSON.parse(bytes.toString())
    const { content } = body.messages.at(-1)
    const data = JSON.parse(typeof content === 'string' ? content : content[0].text)
    requests.push({ headers, body, data })

    const reply = await createResponse({ headers, body, data })
    response.writeHead(reply.status ?? 200, {
      'content-type': 'application/json',
      ...reply.headers,
    })
    return response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body))
  })

  return {
    requests,
    /** The settings that select this server. */
    environment: {
      AI_PROVIDER: 'openai-compatible',
      AI_BASE_URL: `${server.url}/v1`,
      AI_MODEL: 'test-model',
      AI_SELF_HOSTED: 'true',
    },
    setResponder: (responder: Responder) => void (createResponse = responder),
    close: server.close,
  }
}

export function createCompletion(message: object, finishReason = 'stop'): ModelResponse {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', ...message },
  }
  return { body: { id: 'chatcmpl-1', object: 'chat.completion', choices: [choice] } }
}

export function createEchoResponse({ data: { memory, memories } }: ModelRequest): ModelResponse {
  const reply = memory
    ? { summary: `Summary of ${memory.text ?? 'a photo'}`, tags: ['echo'], kind: 'other' }
    : { answer: `You saved: ${memories[0].text}`, citedIds: [memories[0].id] }
  return createCompletion({ content: JSON.stringify(reply) })
}
