import { createProxyServer } from 'httpxy'
import type { WebApp } from './gateway'

/** Forwards requests, and the WebSockets of Fast Refresh. They wait until `metroUrl` resolves. */
export function createMetroProxy(metroUrl: Promise<string>): WebApp {
  const proxy = createProxyServer()
  return {
    handleRequest(request, response) {
      metroUrl
        .then((target) => proxy.web(request, response, { target }))
        .catch(() => {
          if (response.headersSent) response.destroy()
          else response.writeHead(502).end('Metro is unreachable.')
        })
    },
    handleUpgrade(request, socket, head) {
      socket.on('error', () => socket.destroy())
      metroUrl
        .then((target) => proxy.ws(request, socket, { target }, head))
        .catch(() => socket.destroy())
    },
  }
}
