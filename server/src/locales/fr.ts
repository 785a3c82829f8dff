import type { ServerText } from './serverText'

export const fr: ServerText = {
  notFoundAnswer: 'Je n’ai trouvé aucun souvenir enregistré à ce sujet.',
  reminderPushBody: 'C’est l’heure.',
  signInMail: {
    subject: 'Connectez-vous à Memory Companion',
    codeInstruction: 'Saisissez ce code dans Memory Companion\u00a0:',
    linkInstruction:
      'Ou ouvrez ce lien sur l’appareil où vous avez demandé à vous connecter\u00a0:',
    linkLabel: 'Se connecter',
    formatExpiryNotice: (minuteCount) =>
      `Vous pouvez utiliser le code ou le lien une seule fois, dans les ${minuteCount} minutes.`,
    securityNotice:
      'Ne les communiquez à personne. Si vous n’avez pas demandé à vous connecter, ignorez cet e-mail.',
  },
}
