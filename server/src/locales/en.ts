import type { ServerText } from './serverText'

export const en: ServerText = {
  notFoundAnswer: "I couldn't find a saved memory about that.",
  reminderPushBody: 'It’s time.',
  signInMail: {
    subject: 'Sign in to Memory Companion',
    codeInstruction: 'Type this code in Memory Companion:',
    linkInstruction: 'Or open this link on the device where you asked to sign in:',
    linkLabel: 'Sign in',
    formatExpiryNotice: (minuteCount) =>
      `You can use the code or the link once, within ${minuteCount} minutes.`,
    securityNotice:
      "Don't share them with anyone. If you didn't ask to sign in, you can ignore this e-mail.",
  },
}
