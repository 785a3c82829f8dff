import { createWidget } from 'expo-widgets'
import type { HomeScreenWidget } from './homeScreenWidget'
import { IosWidget } from './IosWidget'
import { buildWidgetContent, WIDGET_NAME } from './widgetContent'

const widget = createWidget(WIDGET_NAME, IosWidget)

export const homeScreenWidget: HomeScreenWidget = {
  async setLanguage(language) {
    widget.updateSnapshot(buildWidgetContent(language))
  },
}
