import { z } from 'zod'

/** Issue messages of the input schemas. The app translates each one. */
export type ValidationCode =
  | 'required'
  | 'too_long'
  | 'invalid_characters'
  | 'invalid_email'
  | 'too_many_tags'
  | 'photo_or_text_required'

// PostgreSQL stores neither NUL nor unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '')
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, 'too_long' satisfies ValidationCode)
    .refine(
      (text) => text.search(UNSTORABLE_CHARACTERS) === -1,
      'invalid_characters' satisfies ValidationCode,
    )
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'required' satisfies ValidationCode)
}

export const idSchema = z.uuid().toLowerCase()

const MIN_TIMESTAMP_MS = Date.UTC(1800, 0, 1)
const MAX_TIMESTAMP_MS = Date.UTC(9000, 0, 1)

/** An ISO 8601 instant, normalized to UTC with milliseconds so that strings sort by time. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(
    (value) => Date.parse(value) >= MIN_TIMESTAMP_MS && Date.parse(value) < MAX_TIMESTAMP_MS,
    {
      message: 'Timestamp year must be from 1800 to 8999',
      abort: true,
    },
  )
  .overwrite((value) => new Date(value).toISOString())

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone')

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone })
    return true
  } catch {
    return false
  }
}
