import { useEffect } from 'react'
import { useAccount } from '../data/libraryQueries'
import { i18n } from '../locales/i18n'

/** Applies the account's language to the interface. */
export function useAccountLanguage(): void {
  const language = useAccount().data?.language
  useEffect(() => {
    if (language) void i18n.changeLanguage(language)
  }, [language])
}
