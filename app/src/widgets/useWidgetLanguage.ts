import { languageSchema } from '@memory-companion/domain/account'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDevice } from '../data/contexts'
import { homeScreenWidget } from './homeScreenWidget'

/** Renders the home-screen widget at start-up, and again when the interface's language changes. */
export function useWidgetLanguage(): void {
  const { platform } = useDevice()
  const language = languageSchema.parse(useTranslation().i18n.language)
  useEffect(() => {
    homeScreenWidget?.setLanguage(language).catch((error: unknown) => platform.reportError(error))
  }, [language, platform])
}
