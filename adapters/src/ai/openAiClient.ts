import OpenAI from 'openai'

export interface EndpointOptions {
  /** The URL before `/chat/completions` and `/embeddings`. */
  baseUrl: string
  apiKey?: string
}

export function createClient({ baseUrl, apiKey }: EndpointOptions): OpenAI {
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
