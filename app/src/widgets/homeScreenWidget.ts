import type { Language } from '@memory-companion/domain/account'

export interface HomeScreenWidget {
  /** Call from the entry point: the system can request a render without opening the app. */
  registerBackgroundTask?(): void
  setLanguage(language: Language): Promise<void>
}

/** Null in a browser. The `.ios` and `.android` modules implement it. */
export const homeScreenWidget: HomeScreenWidget | null = null
