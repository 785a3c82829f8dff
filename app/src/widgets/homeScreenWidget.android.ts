import { languageSchema, type Language } from '@memory-companion/domain/account'
import { File, Paths } from 'expo-file-system'
import { createElement } from 'react'
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget'
import { getLanguage as getDeviceLanguage } from '../device/locale'
import { AndroidWidget } from './AndroidWidget'
import type { HomeScreenWidget } from './homeScreenWidget'
import { buildWidgetContent, WIDGET_NAME } from './widgetContent'

/** Gives the background task the app's language without opening the account's database. */
const languageFile = new File(Paths.document, 'widget-language')

export const homeScreenWidget: HomeScreenWidget = {
  registerBackgroundTask() {
    registerWidgetTaskHandler(async (task) => task.renderWidget(renderWidget()))
  },

  async setLanguage(language) {
    languageFile.write(language)
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget })
  },
}

function renderWidget(): WidgetRepresentation {
  const { light, dark } = buildWidgetContent(readLanguage())
  return { light: createElement(AndroidWidget, light), dark: createElement(AndroidWidget, dark) }
}

function readLanguage(): Language {
  const storedLanguage = languageFile.exists ? languageFile.textSync() : null
  return languageSchema.safeParse(storedLanguage).data ?? getDeviceLanguage()
}
