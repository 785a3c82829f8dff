import { randomUUID } from 'node:crypto'
import type { Session } from '@memory-companion/domain/auth'
import { MAX_MUTATIONS_PER_PUSH } from '@memory-companion/domain/limits'
import { mediaLinksResponseSchema, PHOTO_VARIANTS } from '@memory-companion/domain/photo'
import type { PullResponse, PushResponse } from '@memory-companion/domain/sync'
import type { PhotoFiles } from './encodePhoto'
import { getSuccessBody, sendApiRequest, type ApiResponse } from './sendApiRequest'

type MutationResult = PushResponse['results'][number]

/** One signed-in account's direct access to the HTTP API, without a device. */
export interface ApiSession {
  /** Refreshes an expired access token once. Resolves for every status. */
  request<Body = unknown>(method: string, path: string, body?: unknown): Promise<ApiResponse<Body>>
  pushMutation(type: string, args: unknown): Promise<MutationResult>
  /** Sends any number of mutations, in as many requests as the API's limit requires. */
  pushMutations(mutations: { type: string; args: unknown }[]): Promise<MutationResult[]>
  /** Pulls every page from the start. The result includes deleted rows. */
  pullAll(): Promise<PullResponse>
  uploadPhoto(memoryId: string, files: PhotoFiles): Promise<void>
}

export function createApiSession(apiUrl: string, initialSession: Session): ApiSession {
  let session = initialSession
  let pendingRefresh: Promise<void> | undefined

  async function refreshSession(): Promise<void> {
    const response = await sendApiRequest<Session>(apiUrl, {
      method: 'POST',
      path: '/v1/auth/refresh',
      body: { refreshToken: session.refreshToken },
    })
    if (response.status === 200) session = response.body
  }

  const api: ApiSession = {
    async request<Body>(method: string, path: string, body?: unknown) {
      const sendRequest = (): Promise<ApiResponse<Body>> =>
        sendApiRequest(apiUrl, { method, path, body, accessToken: session.accessToken })
      const response = await sendRequest()
      if (response.status !== 401) return response

      pendingRefresh ??= refreshSession().finally(() => (pendingRefresh = undefined))
      await pendingRefresh
      return sendRequest()
    },

    async pushMutation(type, args) {
      const [result] = await api.pushMutations([{ type, args }])
      if (!result) throw new Error(`Push returned no result for mutation type ${type}`)
      return result
    },

    async pushMutations(mutations) {
      const results: MutationResult[] = []
      for (let start = 0; start < mutations.length; start += MAX_MUTATIONS_PER_PUSH) {
        const batch = mutations.slice(start, start + MAX_MUTATIONS_PER_PUSH)
        const response = await api.request<PushResponse>('POST', '/v1/sync/push', {
          mutations: batch.map((mutation) => ({ id: randomUUID(), ...mutation })),
        })
        results.push(...getSuccessBody(response).results)
      }
      return results
    },

    async pullAll() {
      let pulled = getSuccessBody(await api.request<PullResponse>('GET', '/v1/sync/pull'))
      while (pulled.more) {
        const path = `/v1/sync/pull?cursor=${encodeURIComponent(pulled.cursor)}`
        pulled = appendPage(pulled, getSuccessBody(await api.request<PullResponse>('GET', path)))
      }
      return pulled
    },

    async uploadPhoto(memoryId, files) {
      const response = await api.request('POST', '/v1/media/upload-links', {
        memoryIds: [memoryId],
      })
      const [links] = mediaLinksResponseSchema.parse(getSuccessBody(response)).links
      if (!links) throw new Error(`No upload links were issued for memoryId ${memoryId}`)

      for (const variant of PHOTO_VARIANTS) await uploadJpeg(apiUrl, links[variant], files[variant])
      getSuccessBody(await api.request('POST', '/v1/media/confirm', { memoryId }))
    },
  }
  return api
}

function appendPage(pulled: PullResponse, page: PullResponse): PullResponse {
  return {
    ...page,
    memories: [...pulled.memories, ...page.memories],
    collections: [...pulled.collections, ...page.collections],
    reminders: [...pulled.reminders, ...page.reminders],
    questions: [...pulled.questions, ...page.questions],
  }
}

async function uploadJpeg(apiUrl: string, signedUrl: string, jpeg: Uint8Array): Promise<void> {
  // A signed link starts with PUBLIC_URL, which may be reachable only from a phone.
  const { pathname, search } = new URL(signedUrl)
  const response = await fetch(`${apiUrl}${pathname}${search}`, {
    method: 'PUT',
    headers: { 'content-type': 'image/jpeg' },
    body: new Uint8Array(jpeg),
  })
  const text = await response.text()
  if (!response.ok) throw new Error(`Upload returned status ${response.status}: ${text}`)
}
