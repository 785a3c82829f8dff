/** On a phone every way to close a screen goes through the navigator, so nothing is needed. */
export function useBrowserExitGuard(_isEnabled: boolean): void {}
