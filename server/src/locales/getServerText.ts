import type { Language } from '@memory-companion/domain/account'
import { de } from './de'
import { en } from './en'
import { es } from './es'
import { fr } from './fr'
import type { ServerText } from './serverText'

const TEXT_BY_LANGUAGE: Record<Language, ServerText> = { en, es, de, fr }

export function getServerText(language: Language): ServerText {
  return TEXT_BY_LANGUAGE[language]
}
