import { defineMessages } from './defineMessages'

export const identityMessages = defineMessages({
  en: { continueWithGoogle: 'Continue with Google', signingIn: 'Signing in…', or: 'or' },
  es: { continueWithGoogle: 'Continuar con Google', signingIn: 'Iniciando sesión…', or: 'o' },
  de: { continueWithGoogle: 'Weiter mit Google', signingIn: 'Anmeldung läuft…', or: 'oder' },
  fr: { continueWithGoogle: 'Continuer avec Google', signingIn: 'Connexion…', or: 'ou' },
})
