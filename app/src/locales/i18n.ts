import './pluralRulesPolyfill'
import { LANGUAGES, type Language } from '@memory-companion/domain/account'
import { createInstance, type ResourceLanguage } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { messageCatalog } from './messageCatalog'

type Catalog = typeof messageCatalog

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Prefix in keyof Catalog]: Catalog[Prefix]['en'] } }
  }
}

function selectResources(language: Language): ResourceLanguage {
  const entries = Object.entries(messageCatalog).map(
    ([prefix, messages]) => [prefix, messages[language]] as const,
  )
  return { translation: Object.fromEntries(entries) }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, selectResources(language)])),
  // React renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
})
