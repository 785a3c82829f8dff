import type { FastifyRequest } from 'fastify'
import { LOOPBACK_HOSTNAMES } from '../startup/ports'

/**
 * The console shows sign-in codes, so no other site in the developer's browser may reach it.
 * `Host` exposes DNS rebinding. `Origin` exposes a cross-site POST: a browser always sends it with
 * one, and scripts such as curl send none.
 */
export function isTrustedRequest({ hostname, host, headers }: FastifyRequest): boolean {
  const isSameOrigin = headers.origin === undefined || headers.origin === `http://${host}`
  return LOOPBACK_HOSTNAMES.includes(hostname) && isSameOrigin
}
