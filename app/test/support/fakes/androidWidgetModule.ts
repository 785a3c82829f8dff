/** The native module of react-native-android-widget, with one widget on the home screen. */
export const androidWidgetModule = {
  getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1 }],
  drawWidgetById: jest.fn(),
}
