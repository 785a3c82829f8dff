import type { WebApp } from './gateway'

/**
 * Redirects a page opened at `localhost` to `loopbackUrl`. A mailed sign-in link has that origin,
 * and works only in the origin whose storage holds the request.
 */
export function redirectLocalhost(webApp: WebApp, loopbackUrl: string): WebApp {
  const localhost = `localhost:${new URL(loopbackUrl).port}`
  return {
    ...webApp,
    handleRequest(request, response) {
      const { host, 'sec-fetch-mode': fetchMode } = request.headers
      if (host === localhost && fetchMode === 'navigate') {
        response.writeHead(307, { location: `${loopbackUrl}${request.url}` }).end()
      } else {
        webApp.handleRequest(request, response)
      }
    },
  }
}
