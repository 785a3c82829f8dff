/** The custom URL scheme that opens the phone app. */
export const APP_SCHEME = 'memorycompanion'
