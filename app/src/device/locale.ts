import { languageSchema, type Language } from '@memory-companion/domain/account'
import { getCalendars, getLocales } from 'expo-localization'

/** Returns the user's most preferred language among the supported ones. */
export function getLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const result = languageSchema.safeParse(languageCode)
    if (result.success) return result.data
  }
  return 'en'
}

export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC'
}
