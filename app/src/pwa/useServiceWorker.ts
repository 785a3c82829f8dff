/** A phone has the app's code installed, and gets updates from its store. */
export function useServiceWorker(): void {}
