import swagger, { type SwaggerTransform } from '@fastify/swagger'
import { errorResponseSchema } from '@memory-companion/domain/appError'
import type { FastifySchema } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import type { Api } from './api'

/** Serves `/openapi.json`, which describes every route that is registered after this call. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Memory Companion API', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: createOpenApiTransform(),
  })
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger())
}

/**
 * Converts a route's zod schemas to JSON Schema and adds the error response. `overrides` replaces
 * parts of the schema in the document only, without an effect on validation.
 */
export function createOpenApiTransform(overrides: FastifySchema = {}): SwaggerTransform {
  return (route) => {
    const schema = { ...route.schema, ...overrides }
    const response = { ...(schema.response ?? {}), default: errorResponseSchema }
    return jsonSchemaTransform({ ...route, schema: { ...schema, response } })
  }
}
