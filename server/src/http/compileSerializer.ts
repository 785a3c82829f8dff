import type { FastifySerializerCompiler } from 'fastify'
import { ResponseSerializationError } from 'fastify-type-provider-zod'
import { z } from 'zod'

/**
 * Validates a response and drops the fields that its schema lacks. The type provider's serializer
 * does the same through `z.encode`, which cannot use a compiled schema.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
  method,
  url,
}) => {
  const compiledSchema = z.compile(schema)
  return (response) => {
    const { data, error } = compiledSchema.safeParse(response)
    if (error) throw new ResponseSerializationError(method, url, { cause: error })
    return JSON.stringify(data)
  }
}
