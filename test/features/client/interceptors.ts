import type { RequestInterceptor } from '../../harness/device/testNetwork'

export const PUSH_PATH = '/v1/sync/push'
export const PULL_PATH = '/v1/sync/pull'

export function getPath(request: Request): string {
  return new URL(request.url).pathname
}

/** Requests to `path` never reach the server. */
export function dropRequests(path: string): RequestInterceptor {
  return (request, forward) => {
    if (getPath(request) === path) throw new TypeError('Request dropped')
    return forward()
  }
}

/** Requests to `path` reach the server, but their responses do not reach the device. */
export function dropResponses(path: string): RequestInterceptor {
  return async (request, forward) => {
    const response = await forward()
    if (getPath(request) === path) throw new TypeError('Response dropped')
    return response
  }
}
