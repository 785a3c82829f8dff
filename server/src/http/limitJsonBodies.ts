import { AppError } from '@memory-companion/domain/appError'
import type { Api } from './api'

const MAX_JSON_DEPTH = 16
const MAX_JSON_VALUE_COUNT = 50_000

/**
 * Rejects a JSON body by its structure, before it is parsed. A byte limit is not enough: 8 MiB can
 * hold millions of values, each of which becomes an object and then a validation issue.
 */
export function limitJsonBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error')
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (isWithinLimits(body)) return void parseJson(request, body, done)
      const message = `The body exceeds depth ${MAX_JSON_DEPTH} or ${MAX_JSON_VALUE_COUNT} values`
      done(new AppError('payload_too_large', message))
    },
  )
}

function isWithinLimits(json: string): boolean {
  let depth = 0
  let valueCount = 0
  let isInString = false
  for (let index = 0; index < json.length; index++) {
    const character = json[index]
    if (isInString) {
      if (character === '\\') index++
      else if (character === '"') isInString = false
      continue
    }
    const isOpeningBracket = character === '[' || character === '{'
    if (character === '"') isInString = true
    if (isOpeningBracket) depth++
    if (character === ']' || character === '}') depth--
    if (isOpeningBracket || character === ',') valueCount++
    if (depth > MAX_JSON_DEPTH || valueCount > MAX_JSON_VALUE_COUNT) return false
  }
  return true
}
