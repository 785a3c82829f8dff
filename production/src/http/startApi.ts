import { createSecureContext } from 'node:tls'
import { AppError } from '@memory-companion/domain/appError'
import { createServer, type TransportOptions } from '@memory-companion/server/createServer'
import type { Api } from '@memory-companion/server/http/api'
import type { Services } from '@memory-companion/server/services'
import type { ProcessSettings } from '../settings/processSettings'
import type { Settings } from '../settings/settings'
import { registerWebApp } from './registerWebApp'

/** Serves the API and the web app of `webDirectory`. */
export async function startApi(
  services: Services,
  settings: Pick<Settings, 'process' | 'monitoring'>,
  webDirectory: string,
): Promise<Api> {
  const https = getTlsOptions(settings.process)
  const { HOST = https ? '0.0.0.0' : '127.0.0.1', PORT, TRUSTED_PROXIES } = settings.process
  const api = await createServer(services, { https, trustProxy: TRUSTED_PROXIES })
  requireHttps(api)
  await api.register(registerWebApp, {
    webDirectory,
    sentryDsn: settings.monitoring.WEB_SENTRY_DSN,
  })
  await api.listen({ host: HOST, port: PORT }).catch((cause: unknown) => {
    throw new Error(`Cannot listen on HOST ${HOST} and PORT ${PORT}`, { cause })
  })
  return api
}

function getTlsOptions(settings: ProcessSettings): TransportOptions['https'] {
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings
  if (!cert || !key) return undefined
  try {
    createSecureContext({ cert, key })
  } catch (cause) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE are not a matching PEM pair', { cause })
  }
  return { cert, key }
}

/** Rejects a request that bypassed the proxy or reached it unencrypted, except a health check. */
function requireHttps(api: Api): void {
  api.addHook('onRequest', (request, _reply, done) => {
    if (request.protocol === 'https' || request.routeOptions.url === '/health') return done()
    const message = 'Expected X-Forwarded-Proto: https from an address in TRUSTED_PROXIES'
    done(new AppError('invalid_input', message))
  })
}
