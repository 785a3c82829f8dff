import { usePathname } from 'expo-router'
import type { ParseKeys } from 'i18next'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from '../ui/theme'

/** Keyed by the first path segment. Titles stay in browser history, so none has user content. */
const TITLE_KEYS = new Map<string | undefined, ParseKeys>([
  ['ask', 'ask.title'],
  ['capture', 'shell.capture'],
  ['collections', 'shell.collections'],
  ['reminders', 'shell.reminders'],
  ['search', 'shell.search'],
  ['sign-in', 'signIn.submit'],
])

/** Applies the app's language, screen title and color scheme to the document. */
export function DocumentMetadata(): null {
  const { t, i18n } = useTranslation()
  const { isDark, colors } = useTheme()
  const titleKey = TITLE_KEYS.get(usePathname().split('/')[1])
  const title = titleKey ? `${t(titleKey)} · ${t('common.appName')}` : t('common.appName')

  useEffect(() => {
    document.title = title
    document.documentElement.lang = i18n.language
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light'
    document.documentElement.style.backgroundColor = colors.background
  }, [title, i18n.language, isDark, colors.background])

  return null
}
