/** Returns the server's URL without a trailing slash. Expo inlines the setting at build time. */
export function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL
  if (typeof apiUrl !== 'string' || !/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error('EXPO_PUBLIC_API_URL must be the server URL, such as https://example.com')
  }
  return apiUrl.replace(/\/+$/, '')
}
