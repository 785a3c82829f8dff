/** The server serves the web app, so the API shares the page's origin. */
export function getApiUrl(): string {
  return window.location.origin
}
