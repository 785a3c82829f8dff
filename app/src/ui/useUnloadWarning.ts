/** Only a browser can ask before the page is closed or reloaded. */
export function useUnloadWarning(_isEnabled: boolean): void {}
