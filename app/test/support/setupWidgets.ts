import { NativeModules } from 'react-native'
import { androidWidgetModule } from './fakes/androidWidgetModule'
import { resetWidgets } from './fakes/expoWidgets'

jest.mock('expo-widgets', () => jest.requireActual<object>('./fakes/expoWidgets'))
NativeModules.AndroidWidget = androidWidgetModule

beforeEach(() => {
  resetWidgets()
  androidWidgetModule.drawWidgetById.mockClear()
})
