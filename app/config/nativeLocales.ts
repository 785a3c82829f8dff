import { LANGUAGES } from '@memory-companion/domain/account'
import { permissionPromptMessages } from '../src/locales/permissionPromptMessages'
import { widgetMessages } from '../src/locales/widgetMessages'
import { WIDGET_DESCRIPTION_RESOURCE } from './widgetPlugins'

/** The strings that the operating system displays, by language. */
export const nativeLocales = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    {
      ios: {
        NSCameraUsageDescription: permissionPromptMessages[language].camera,
        NSLocationWhenInUseUsageDescription: permissionPromptMessages[language].location,
        NSPhotoLibraryUsageDescription: permissionPromptMessages[language].photos,
      },
      android: { [WIDGET_DESCRIPTION_RESOURCE]: widgetMessages[language].description },
    },
  ]),
)
