import type { Account } from '@memory-companion/domain/account'
import { AppError, HTTP_STATUS_BY_ERROR_CODE } from '@memory-companion/domain/appError'
import type { Session } from '@memory-companion/domain/auth'
import { pushRequestSchema, type PullResponse } from '@memory-companion/domain/sync'

/** Returns the JSON response body, or throws an `AppError` for a coded error response. */
type RequestHandler = (body: unknown) => unknown

/** Handlers by method and path, such as `'POST /v1/ask'`. */
export type ApiScript = Record<string, RequestHandler>

/** Sign-in, push and pull succeed unless `script` overrides them. Other requests get no response. */
export function createScriptedFetch(account: Account, script: ApiScript): typeof fetch {
  const handlers = { ...createDefaultScript(account), ...script }
  return async (input, { method = 'GET', body, signal } = {}) => {
    const url = new URL(input instanceof Request ? input.url : input)
    if (Number(url.searchParams.get('wait')) > 0) await waitForAbort(signal)

    const handleRequest = handlers[`${method} ${url.pathname}`]
    if (!handleRequest || signal?.aborted) throw new TypeError('Network request failed')
    try {
      const requestBody: unknown = typeof body === 'string' ? JSON.parse(body) : undefined
      const responseBody = await handleRequest(requestBody)
      if (responseBody === undefined) return new Response(null, { status: 204 })
      return new Response(JSON.stringify(responseBody))
    } catch (error) {
      return createErrorResponse(error)
    }
  }
}

function createDefaultScript(account: Account): ApiScript {
  return {
    'POST /v1/auth/email/start': (body) => body,
    'POST /v1/auth/email/verify': (): Session => ({
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
      userId: account.id,
      email: account.email,
    }),
    // Pull never reaches version 1, so the library keeps applying the acknowledged mutations.
    'POST /v1/sync/push': (body) => ({
      results: pushRequestSchema.parse(body).mutations.map(({ id }) => ({ id, version: 1 })),
    }),
    'GET /v1/sync/pull': (): PullResponse => ({
      memories: [],
      collections: [],
      reminders: [],
      questions: [],
      account,
      cursor: 'cursor',
      more: false,
      version: 0,
    }),
  }
}

function createErrorResponse(error: unknown): Response {
  const statusByCode: Record<string, number> = HTTP_STATUS_BY_ERROR_CODE
  if (!(error instanceof AppError && error.code in statusByCode)) throw error
  const { code, message } = error
  return new Response(JSON.stringify({ code, message }), { status: statusByCode[code] })
}

function waitForAbort(signal: AbortSignal | null | undefined): Promise<void> {
  return new Promise((resolve) => {
    if (signal?.aborted) resolve()
    signal?.addEventListener('abort', () => resolve())
  })
}
