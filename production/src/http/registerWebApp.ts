import { readFile } from 'node:fs/promises'
import { extname, join } from 'node:path'
import helmet from '@fastify/helmet'
import fastifyStatic from '@fastify/static'
import { SENTRY_DSN_META_NAME } from '@memory-companion/domain/monitoring'
import type { Api } from '@memory-companion/server/http/api'
import { listFiles } from '../listFiles'
import { createSecurityHeaderOptions } from './securityHeaders'
import { API_PATH_PATTERN, HASHED_PATH_PATTERN } from './webPaths'

const INDEX_FILE = 'index.html'

interface WebAppOptions {
  webDirectory: string
  sentryDsn: string | undefined
}

/** Serves the exported files, and the index page for every path that can be a route of the app. */
export async function registerWebApp(api: Api, options: WebAppOptions): Promise<void> {
  const { webDirectory, sentryDsn } = options
  const indexHtml = await readIndexHtml(options)
  const filePaths = new Set(await listFiles(webDirectory))
  filePaths.delete(INDEX_FILE)

  await api.register(helmet, createSecurityHeaderOptions(sentryDsn))
  await api.register(fastifyStatic, { root: webDirectory, serve: false, preCompressed: true })

  api.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
    const path = request.params['*']
    if (filePaths.has(path)) {
      const cacheOptions = HASHED_PATH_PATTERN.test(`/${path}`)
        ? { maxAge: '365d', immutable: true }
        : {}
      return reply.header('vary', 'accept-encoding').sendFile(path, cacheOptions)
    }
    if (API_PATH_PATTERN.test(`/${path}`) || extname(path)) return reply.callNotFound()
    return reply
      .header('cache-control', 'no-cache')
      .type('text/html; charset=utf-8')
      .send(indexHtml)
  })
}

async function readIndexHtml({ webDirectory, sentryDsn }: WebAppOptions): Promise<string> {
  const html = await readFile(join(webDirectory, INDEX_FILE), 'utf8')
  if (!sentryDsn) return html
  // The setting's schema admits no character that HTML would need escaped.
  const metaTag = `<meta name="${SENTRY_DSN_META_NAME}" content="${sentryDsn}">`
  return html.replace('</head>', `${metaTag}</head>`)
}
