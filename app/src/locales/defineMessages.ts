import type { Language } from '@memory-companion/domain/account'

/** Declares a feature's strings. The types require every English key in every other language. */
export function defineMessages<Messages extends object>(
  messages: { en: Messages } & Record<Exclude<Language, 'en'>, NoInfer<Messages>>,
): Record<Language, Messages> {
  return messages
}
