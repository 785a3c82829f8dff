import fc from 'fast-check'

export interface JsonSchema {
  type?: string | string[]
  format?: string
  pattern?: string
  enum?: unknown[]
  anyOf?: JsonSchema[]
  oneOf?: JsonSchema[]
  properties?: Record<string, JsonSchema>
  propertyNames?: JsonSchema
  additionalProperties?: JsonSchema
  required?: string[]
  items?: JsonSchema
  minimum?: number
  maximum?: number
  minLength?: number
  maxLength?: number
}

export interface GeneratorOptions {
  /** Values by property name or format, with which a request gets past lookups and refinements. */
  knownValues: Record<string, unknown[]>
  /** Replaces about one value in ten with one that ignores the schema. */
  hasViolations: boolean
}

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '%',
  '\\',
  '"',
  "'",
  '{a,b}',
  '../..',
  'a & !b:*',
  '__proto__',
  '🔑',
  '鍵は引き出し',
  'İ',
  'yesterday',
  'in 9999',
]
const EDGE_TIMESTAMPS = [
  '0000-01-01T00:00:00Z',
  '1800-01-01T00:00:00Z',
  '2027-03-28T01:30:00+23:59',
  '2028-02-29T12:00:00Z',
  '8999-12-31T23:59:59Z',
]
const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308]

const violationArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(...EDGE_STRINGS, ...EDGE_NUMBERS, 'x'.repeat(3000)),
)

/** Generates values for the subset of JSON Schema that the API's document uses. */
export function createSchemaArbitrary(
  schema: JsonSchema,
  options: GeneratorOptions,
  propertyName = '',
): fc.Arbitrary<unknown> {
  const knownValues = options.knownValues[propertyName] ?? options.knownValues[schema.format ?? '']
  const generated = createValidArbitrary(schema, options)
  const valid = knownValues
    ? fc.oneof({ arbitrary: fc.constantFrom(...knownValues), weight: 9 }, generated)
    : generated
  return options.hasViolations
    ? fc.oneof({ arbitrary: valid, weight: 9 }, violationArbitrary)
    : valid
}

function createValidArbitrary(
  schema: JsonSchema,
  options: GeneratorOptions,
): fc.Arbitrary<unknown> {
  if (schema.enum) return fc.constantFrom(...schema.enum)
  const alternatives = Array.isArray(schema.type)
    ? schema.type.map((type) => ({ ...schema, type }))
    : (schema.anyOf ?? schema.oneOf)
  if (alternatives)
    return fc.oneof(
      ...alternatives.map((alternative) => createSchemaArbitrary(alternative, options)),
    )

  const { minimum: min = -1e9, maximum: max = 1e9 } = schema
  switch (schema.type) {
    case 'object':
      return createObjectArbitrary(schema, options)
    case 'array':
      return fc.array(createSchemaArbitrary(schema.items!, options), { maxLength: 10 })
    case 'string':
      return createStringArbitrary(schema)
    case 'integer':
      return fc.oneof(fc.integer({ min, max }), fc.constantFrom(min, max))
    case 'number':
      return fc.oneof(fc.double({ min, max, noNaN: true }), fc.constantFrom(min, max))
    case 'boolean':
      return fc.boolean()
    case 'null':
      return fc.constant(null)
    default:
      throw new Error(`Unsupported schema: ${JSON.stringify(schema)}`)
  }
}

function createObjectArbitrary(schema: JsonSchema, options: GeneratorOptions) {
  const { properties = {}, propertyNames, additionalProperties, required = [] } = schema
  const recordEntries = propertyNames?.enum?.map(
    (name) => [String(name), additionalProperties!] as const,
  )
  const entries = (recordEntries ?? Object.entries(properties)).map(
    ([name, property]) => [name, createSchemaArbitrary(property, options, name)] as const,
  )
  return fc.record(Object.fromEntries(entries), { requiredKeys: required, noNullPrototype: true })
}

function createStringArbitrary({ format, pattern, minLength = 0, maxLength = 30 }: JsonSchema) {
  if (format === 'uuid') return fc.uuid()
  if (format === 'email') return fc.emailAddress()
  if (format === 'date-time') {
    const dates = fc.date({ min: new Date('1800'), max: new Date('8999'), noInvalidDate: true })
    return fc.oneof(
      dates.map((date) => date.toISOString()),
      fc.constantFrom(...EDGE_TIMESTAMPS),
    )
  }
  if (pattern) return fc.stringMatching(new RegExp(pattern))
  return fc.oneof(
    { arbitrary: fc.string({ unit: 'grapheme', minLength, maxLength }), weight: 4 },
    fc.constant('x'.repeat(maxLength)),
    fc.constantFrom(...EDGE_STRINGS),
  )
}
