import 'react-native-gesture-handler/jestSetup'
import { Paths } from 'expo-file-system'
import * as ExpoLinking from 'expo-linking'
import { NativeModules, Platform } from 'react-native'
import { androidWidgetModule } from './fakes/androidWidgetModule'
import { resetImagePicker } from './fakes/expoImagePicker'
import { resetLocation } from './fakes/expoLocation'
import { resetNetwork } from './fakes/expoNetwork'
import { resetNotifications } from './fakes/expoNotifications'
import { resetSecureStore } from './fakes/expoSecureStore'
import { clearSharedPayloads } from './fakes/expoSharing'
import { resetSqlite } from './fakes/expoSqlite'
import { resetWidgets } from './fakes/expoWidgets'

// Third-party native modules only. jest-expo itself supplies an in-memory expo-file-system.
jest.mock('@react-native-google-signin/google-signin', () =>
  jest.requireActual<object>('./fakes/googleSignIn'),
)
jest.mock('expo-apple-authentication', () =>
  jest.requireActual<object>('./fakes/expoAppleAuthentication'),
)
jest.mock('expo-crypto', () => jest.requireActual<object>('./fakes/expoCrypto'))
jest.mock('expo-image-manipulator', () =>
  jest.requireActual<object>('./fakes/expoImageManipulator'),
)
jest.mock('expo-image-picker', () => jest.requireActual<object>('./fakes/expoImagePicker'))
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}))
jest.mock('expo-location', () => jest.requireActual<object>('./fakes/expoLocation'))
jest.mock('expo-network', () => jest.requireActual<object>('./fakes/expoNetwork'))
jest.mock('expo-notifications', () => jest.requireActual<object>('./fakes/expoNotifications'))
jest.mock('expo-secure-store', () => jest.requireActual<object>('./fakes/expoSecureStore'))
jest.mock('expo-sharing', () => jest.requireActual<object>('./fakes/expoSharing'))
jest.mock('expo-sqlite', () => jest.requireActual<object>('./fakes/expoSqlite'))
jest.mock('expo-widgets', () => jest.requireActual<object>('./fakes/expoWidgets'))
jest.mock('react-native-compressor', () => jest.requireActual<object>('./fakes/compressor'))
NativeModules.AndroidWidget = androidWidgetModule

// Babel turns the widget's layout into a string, which runs with the extension's own copy of these.
jest.mock('@expo/ui/swift-ui', () => ({}))
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}))

// The mocks that these packages publish.
jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
)
jest.mock('react-native-reanimated', () => jest.requireMock<object>('react-native-reanimated/mock'))
// Adds what the bottom sheet needs. expo-router's testing library also loads the mock by this path.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual<{ useSharedValue: unknown }>('react-native-reanimated/mock')
  return { ...reanimated, makeMutable: reanimated.useSharedValue, useReducedMotion: () => false }
})
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
)

// Without a layout and animations the sheet never closes, and the package's own mock has no state.
jest.mock('@gorhom/bottom-sheet/lib/commonjs/components/bottomSheet', () =>
  jest.requireActual<object>('./fakes/bottomSheet'),
)
jest.mock('@gorhom/bottom-sheet/lib/commonjs/components/bottomSheetScrollable', () => ({
  BottomSheetScrollView: jest.requireActual<{ ScrollView: unknown }>('react-native').ScrollView,
}))

// On Android these throw at import without their TurboModule.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}))
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
)
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
)
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}))

// FlashList renders no items without a layout, and its own `jestSetup.js` is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}))

// expo-router's testing library copies this module. A spy made before that is in both copies.
jest.spyOn(ExpoLinking, 'getLinkingURL')

// Babel inlines this value, but does not transform expo-router, which reads it.
process.env.EXPO_OS = Platform.OS

// React captures a stack for every element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10

beforeEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete()
  clearSharedPayloads()
  resetImagePicker()
  resetLocation()
  resetNetwork()
  resetNotifications()
  resetSecureStore()
  resetSqlite()
  resetWidgets()
  androidWidgetModule.drawWidgetById.mockClear()
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'))
})
