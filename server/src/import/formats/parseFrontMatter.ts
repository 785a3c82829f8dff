import { CST, Lexer, parse as parseYaml, stringify as stringifyYaml } from 'yaml'
import { z } from 'zod'
import { SkipError } from '../importErrors'

const FRONT_MATTER_PATTERN = /^---[ \t]*\n(?:([\s\S]*?)\n)??(?:---|\.\.\.)[ \t]*(?:\n|$)/
const FIRST_PROPERTY_PATTERN = /^[\p{L}_][\p{L}\p{N}_ -]*:\s/u
/** The parser's check for duplicate keys takes quadratic time. */
const MAX_FRONT_MATTER_LENGTH = 16_000

const KEY_PATTERNS = {
  title: /^title$/,
  tags: /^(tags?|keywords)$/,
  created: /^(date|created(at|on)?|datecreated|creationdate)$/,
  updated: /^((last|date)?(updated|modified)(at|on)?|lastmod)$/,
}

const propertiesSchema = z.record(z.string(), z.unknown())
const tagsSchema = z.union([
  z.array(z.string()),
  z.string().transform((tags) => tags.split(tags.includes(',') ? ',' : ' ')),
])

interface FrontMatter {
  /** The text after the front matter. */
  body: string
  title?: string
  tags?: string[]
  created?: string
  updated?: string
  /** The remaining properties, as YAML. */
  otherProperties?: string
  /** YAML reads the `#12` of `title: Locker #12` as a comment. */
  comments?: string[]
}

/** `text` has LF line ends. Prose between two horizontal rules is not front matter. */
export function parseFrontMatter(text: string): FrontMatter {
  const [block, yaml = ''] = FRONT_MATTER_PATTERN.exec(text) ?? []
  const properties = block && parseProperties(yaml)
  if (!block || !properties) return { body: text }
  return {
    body: text.slice(block.length).trim(),
    title: extractProperty(properties, KEY_PATTERNS.title, z.string()),
    tags: extractProperty(properties, KEY_PATTERNS.tags, tagsSchema),
    created: extractProperty(properties, KEY_PATTERNS.created, z.string()),
    updated: extractProperty(properties, KEY_PATTERNS.updated, z.string()),
    otherProperties:
      properties.size > 0
        ? stringifyYaml(properties, { schema: 'failsafe', lineWidth: 0 })
        : undefined,
    comments: [...new Lexer().lex(yaml)].filter((token) => CST.tokenType(token) === 'comment'),
  }
}

function parseProperties(yaml: string): Map<string, unknown> | undefined {
  try {
    if (yaml.length > MAX_FRONT_MATTER_LENGTH) {
      throw new RangeError(`yaml exceeds ${MAX_FRONT_MATTER_LENGTH} characters`)
    }
    // The failsafe schema keeps `007` a string. A warning would print the user's text.
    const value: unknown = parseYaml(yaml, { schema: 'failsafe', logLevel: 'error' })
    return new Map(Object.entries(propertiesSchema.parse(value ?? {})))
  } catch {
    if (FIRST_PROPERTY_PATTERN.test(yaml.trimStart())) throw new SkipError('invalid_front_matter')
    return undefined
  }
}

/** Removes and returns the first property whose key and value match. */
function extractProperty<Value>(
  properties: Map<string, unknown>,
  keyPattern: RegExp,
  valueSchema: z.ZodType<Value>,
): Value | undefined {
  for (const [key, value] of properties) {
    if (!keyPattern.test(key.toLowerCase().replace(/[ _-]/g, ''))) continue
    const result = valueSchema.safeParse(value)
    if (!result.success) continue
    properties.delete(key)
    return result.data
  }
  return undefined
}
