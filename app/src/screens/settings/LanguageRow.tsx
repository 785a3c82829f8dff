import { LANGUAGES, languageSchema, type Language } from '@memory-companion/domain/account'
import { useMutation } from '@tanstack/react-query'
import Languages from 'lucide-react-native/icons/languages'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { DisclosureRow } from '../../ui/DisclosureRow'
import { OptionSheet } from '../../ui/OptionSheet'

// Not translated, so that users can find their language from any other.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
}

export function LanguageRow(): ReactElement {
  const { t, i18n } = useTranslation()
  const { account } = useLibrary()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const currentLanguage = languageSchema.parse(i18n.language)
  const languageChange = useMutation({
    async mutationFn(language: Language) {
      await account.updateAccount({ language })
      // Before the first pull there is no account row for the interface to follow.
      await i18n.changeLanguage(language)
    },
  })
  return (
    <>
      <DisclosureRow
        icon={Languages}
        label={t('settings.language')}
        description={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          selectedValue={currentLanguage}
          onSelect={languageChange.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
