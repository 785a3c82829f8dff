import { once } from 'node:events'
import type { NetworkMonitor } from '@memory-companion/client/platform'

/**
 * Handles a request of the device, file transfers included. `forward` sends it to the server.
 * Throwing before `forward` loses the request, and throwing after it loses the response.
 */
export type RequestInterceptor = (
  request: Request,
  forward: () => Promise<Response>,
) => Response | Promise<Response>

export interface TestNetwork extends NetworkMonitor {
  fetch: typeof fetch
  /** Airplane mode: reports offline, aborts requests in flight and fails new ones. */
  disconnect(): void
  reconnect(): void
  /** Replaces the current interceptor. Returns a function that removes it. */
  intercept(interceptor: RequestInterceptor): () => void
}

const forwardRequest: RequestInterceptor = (_request, forward) => forward()

export function createTestNetwork(): TestNetwork {
  const listeners = new Set<(isOnline: boolean) => void>()
  const pendingRequests = new Set<AbortController>()
  let isOnline = true
  let currentInterceptor = forwardRequest

  function setOnline(value: boolean): void {
    isOnline = value
    for (const listener of listeners) listener(value)
  }

  return {
    async fetch(input, init) {
      if (!isOnline) throw createOfflineError()
      init?.signal?.throwIfAborted()

      const controller = new AbortController()
      const { signal } = controller
      const abortRequest = (): void => controller.abort(init?.signal?.reason)
      init?.signal?.addEventListener('abort', abortRequest)
      pendingRequests.add(controller)
      try {
        const request = new Request(input, { ...init, signal })
        const response = currentInterceptor(request, () => fetch(input, { ...init, signal }))
        // An interceptor that never resolves must still be abortable, as a real request is.
        return await Promise.race([response, rejectOnAbort(signal)])
      } finally {
        pendingRequests.delete(controller)
        init?.signal?.removeEventListener('abort', abortRequest)
      }
    },
    isOnline: () => Promise.resolve(isOnline),
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    disconnect() {
      setOnline(false)
      for (const controller of pendingRequests) controller.abort(createOfflineError())
    },
    reconnect: () => setOnline(true),
    intercept(interceptor) {
      currentInterceptor = interceptor
      return () => {
        if (currentInterceptor === interceptor) currentInterceptor = forwardRequest
      }
    },
  }
}

function createOfflineError(): TypeError {
  return new TypeError('Network request failed')
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  if (!signal.aborted) await once(signal, 'abort')
  throw signal.reason
}
