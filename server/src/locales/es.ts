import type { ServerText } from './serverText'

export const es: ServerText = {
  notFoundAnswer: 'No he encontrado ningún recuerdo guardado sobre eso.',
  reminderPushBody: 'Es la hora.',
  signInMail: {
    subject: 'Inicia sesión en Memory Companion',
    codeInstruction: 'Escribe este código en Memory Companion:',
    linkInstruction: 'O abre este enlace en el dispositivo donde pediste iniciar sesión:',
    linkLabel: 'Iniciar sesión',
    formatExpiryNotice: (minuteCount) =>
      `Puedes usar el código o el enlace una sola vez, en los próximos ${minuteCount} minutos.`,
    securityNotice:
      'No los compartas con nadie. Si no pediste iniciar sesión, puedes ignorar este correo.',
  },
}
