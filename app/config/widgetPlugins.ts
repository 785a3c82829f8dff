import { commonMessages } from '../src/locales/commonMessages'
import { widgetMessages } from '../src/locales/widgetMessages'
import { WIDGET_NAME } from '../src/widgets/widgetContent'
import type { PluginList } from './pluginList'

export const WIDGET_DESCRIPTION_RESOURCE = 'widget_description'

export function createWidgetPlugins(applicationId: string, previewImagePath: string): PluginList {
  const iosWidget = {
    name: WIDGET_NAME,
    displayName: commonMessages.en.appName,
    description: widgetMessages.en.description,
    // On iOS 16, a small widget has only one tap target.
    ios: { supportedFamilies: ['systemMedium'], contentMarginsDisabled: true },
  }
  const androidWidget = {
    name: WIDGET_NAME,
    label: commonMessages.en.appName,
    // The plugin marks its own string as untranslatable, so that string refers to a translated one.
    description: `@string/${WIDGET_DESCRIPTION_RESOURCE}`,
    previewImage: previewImagePath,
    minWidth: '250dp',
    minHeight: '40dp',
    targetCellWidth: 4,
    targetCellHeight: 1,
    resizeMode: 'horizontal|vertical',
  }
  return [
    [
      'expo-widgets',
      {
        bundleIdentifier: `${applicationId}.widgets`,
        groupIdentifier: `group.${applicationId}`,
        widgets: [iosWidget],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [
          require.resolve('@expo-google-fonts/newsreader/500Medium/Newsreader_500Medium.ttf'),
        ],
        widgets: [androidWidget],
      },
    ],
  ]
}
