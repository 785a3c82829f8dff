import type { FastifyHelmetOptions } from '@fastify/helmet'

/** Helmet's default headers, with the Content Security Policy of the web app. */
export function createSecurityHeaderOptions(sentryDsn: string | undefined): FastifyHelmetOptions {
  const sentryOrigins = sentryDsn ? [new URL(sentryDsn).origin] : []
  return {
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // The HEIC decoder starts its worker from a blob.
        workerSrc: ["'self'", 'blob:'],
        // React Native for Web inserts its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Picked and stored photos are displayed and read through blob and data URLs.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', ...sentryOrigins],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  }
}
