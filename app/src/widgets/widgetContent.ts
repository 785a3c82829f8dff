import type { Language } from '@memory-companion/domain/account'
import { homeMessages } from '../locales/homeMessages'
import { shellMessages } from '../locales/shellMessages'
import { widgetMessages } from '../locales/widgetMessages'
import { APP_SCHEME } from '../shell/appScheme'
import { darkTheme, lightTheme, type Theme } from '../ui/palette'

/** Names the native class on both platforms. Renaming it removes the widgets that users added. */
export const WIDGET_NAME = 'CaptureWidget'

export interface WidgetTile {
  id: 'capture' | 'memories'
  url: string
  label: string
  hint: string
  color: string
  backgroundColor: string
}

export interface WidgetContent {
  backgroundColor: string
  tiles: WidgetTile[]
}

export type WidgetContentByScheme = Record<'light' | 'dark', WidgetContent>

/** Both variants are stored, because the system switches between them while the app is closed. */
export function buildWidgetContent(language: Language): WidgetContentByScheme {
  return {
    light: buildThemedContent(language, lightTheme),
    dark: buildThemedContent(language, darkTheme),
  }
}

function buildThemedContent(language: Language, { colors, tints }: Theme): WidgetContent {
  return {
    backgroundColor: colors.background,
    tiles: [
      {
        id: 'capture',
        url: `${APP_SCHEME}:///capture`,
        label: shellMessages[language].capture,
        hint: widgetMessages[language].captureHint,
        color: colors.onAccent,
        backgroundColor: colors.accent,
      },
      {
        id: 'memories',
        url: `${APP_SCHEME}:///`,
        label: homeMessages[language].title,
        hint: widgetMessages[language].memoriesHint,
        color: colors.ink,
        backgroundColor: tints.storedItem,
      },
    ],
  }
}
