import type { ServerText } from './serverText'

export const de: ServerText = {
  notFoundAnswer: 'Dazu habe ich keine gespeicherte Erinnerung gefunden.',
  reminderPushBody: 'Es ist so weit.',
  signInMail: {
    subject: 'Bei Memory Companion anmelden',
    codeInstruction: 'Gib diesen Code in Memory Companion ein:',
    linkInstruction:
      'Oder öffne diesen Link auf dem Gerät, auf dem du die Anmeldung angefordert hast:',
    linkLabel: 'Anmelden',
    formatExpiryNotice: (minuteCount) =>
      `Du kannst den Code oder den Link einmal verwenden, innerhalb von ${minuteCount} Minuten.`,
    securityNotice:
      'Gib beides an niemanden weiter. Wenn du keine Anmeldung angefordert hast, kannst du diese E-Mail ignorieren.',
  },
}
