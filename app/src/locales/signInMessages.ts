import { defineMessages } from './defineMessages'

export const signInMessages = defineMessages({
  en: {
    headline: 'Save it now.\nAsk for it later.',
    introduction: 'Photos, notes and where you put things, there when you need them.',
    exampleItem: 'Passports in the fire safe',
    examplePlace: 'Parked by the lift on level 3',
    exampleQuestion: 'Where are the passports?',
    sessionExpired:
      'Anything that hasn’t synced is kept on this device, and will sync when you use the same address.',
    email: 'E-mail',
    emailPlaceholder: 'you@example.com',
    sendLink: 'Send the link',
    noPassword: 'Sign in or sign up. No password needed.',
    codeTitle: 'Check your e-mail',
    codeMessage:
      'We sent a link and a code to {{email}}. Open the link on this device, or type the code.',
    code: '{{length}}-digit code',
    submit: 'Sign in',
    resend: 'Send again',
    resent: 'We sent you a new e-mail.',
    changeEmail: 'Change address',
    otherDeviceTitle: 'Type the code instead',
    otherDeviceMessage:
      'This link only works in the app or browser where you asked for it. Go back there and type the code from the e-mail.',
    signInHere: 'Sign in here',
    linkInvalidTitle: 'This link didn’t work',
    linkInvalidMessage:
      'It may have expired or been used. If you asked for it on another device, type the code from the e-mail there.',
    backToSignIn: 'Back to sign-in',
  },
  es: {
    headline: 'Guárdalo ahora.\nPregunta después.',
    introduction: 'Fotos, notas y dónde dejaste cada cosa, a mano cuando las necesites.',
    exampleItem: 'Pasaportes en la caja fuerte',
    examplePlace: 'Coche en la planta 3, fila F',
    exampleQuestion: '¿Dónde están los pasaportes?',
    sessionExpired:
      'Lo que no se haya sincronizado sigue en este dispositivo y se sincronizará si usas la misma dirección.',
    email: 'Correo electrónico',
    emailPlaceholder: 'tu@example.com',
    sendLink: 'Enviar el enlace',
    noPassword: 'Entra o crea tu cuenta. Sin contraseña.',
    codeTitle: 'Revisa tu correo',
    codeMessage:
      'Hemos enviado un enlace y un código a {{email}}. Abre el enlace en este dispositivo o escribe el código.',
    code: 'Código de {{length}} dígitos',
    submit: 'Iniciar sesión',
    resend: 'Reenviar',
    resent: 'Te hemos enviado otro correo.',
    changeEmail: 'Cambiar dirección',
    otherDeviceTitle: 'Escribe el código',
    otherDeviceMessage:
      'Este enlace solo funciona en la app o el navegador donde lo pediste. Vuelve allí y escribe el código del correo.',
    signInHere: 'Iniciar sesión aquí',
    linkInvalidTitle: 'El enlace no ha funcionado',
    linkInvalidMessage:
      'Puede que haya caducado o ya se haya usado. Si lo pediste en otro dispositivo, escribe allí el código del correo.',
    backToSignIn: 'Volver al inicio de sesión',
  },
  de: {
    headline: 'Jetzt merken.\nSpäter fragen.',
    introduction: 'Fotos, Notizen und wo was liegt – da, wenn du es brauchst.',
    exampleItem: 'Pässe liegen im Tresor',
    examplePlace: 'Geparkt auf Ebene 3, Reihe F',
    exampleQuestion: 'Wo sind die Pässe?',
    sessionExpired:
      'Was noch nicht synchronisiert ist, bleibt auf diesem Gerät und wird übertragen, wenn du dieselbe Adresse verwendest.',
    email: 'E-Mail',
    emailPlaceholder: 'du@example.com',
    sendLink: 'Link senden',
    noPassword: 'Anmelden oder registrieren. Ohne Passwort.',
    codeTitle: 'Schau in dein Postfach',
    codeMessage:
      'Wir haben einen Link und einen Code an {{email}} geschickt. Öffne den Link auf diesem Gerät oder gib den Code ein.',
    code: '{{length}}-stelliger Code',
    submit: 'Anmelden',
    resend: 'Erneut senden',
    resent: 'Wir haben dir eine neue E-Mail geschickt.',
    changeEmail: 'Adresse ändern',
    otherDeviceTitle: 'Gib stattdessen den Code ein',
    otherDeviceMessage:
      'Dieser Link funktioniert nur in der App oder dem Browser, wo du ihn angefordert hast. Gib dort den Code aus der E-Mail ein.',
    signInHere: 'Hier anmelden',
    linkInvalidTitle: 'Der Link hat nicht funktioniert',
    linkInvalidMessage:
      'Er ist vielleicht abgelaufen oder schon benutzt. Hast du ihn auf einem anderen Gerät angefordert, gib dort den Code aus der E-Mail ein.',
    backToSignIn: 'Zurück zur Anmeldung',
  },
  fr: {
    headline: 'Notez maintenant.\nDemandez plus tard.',
    introduction: 'Photos, notes et objets rangés, retrouvés dès que vous en avez besoin.',
    exampleItem: 'Passeports dans le coffre',
    examplePlace: 'Garé au niveau 3, allée F',
    exampleQuestion: 'Où sont les passeports ?',
    sessionExpired:
      'Ce qui n’est pas synchronisé reste sur cet appareil et le sera si vous utilisez la même adresse.',
    email: 'E-mail',
    emailPlaceholder: 'vous@example.com',
    sendLink: 'Envoyer le lien',
    noPassword: 'Connexion ou inscription, sans mot de passe.',
    codeTitle: 'Consultez vos e-mails',
    codeMessage:
      'Nous avons envoyé un lien et un code à {{email}}. Ouvrez le lien sur cet appareil ou saisissez le code.',
    code: 'Code à {{length}} chiffres',
    submit: 'Se connecter',
    resend: 'Renvoyer',
    resent: 'Nous vous avons envoyé un nouvel e-mail.',
    changeEmail: 'Changer d’adresse',
    otherDeviceTitle: 'Saisissez plutôt le code',
    otherDeviceMessage:
      'Ce lien ne fonctionne que dans l’app ou le navigateur où vous l’avez demandé. Retournez-y et saisissez le code de l’e-mail.',
    signInHere: 'Se connecter ici',
    linkInvalidTitle: 'Ce lien n’a pas fonctionné',
    linkInvalidMessage:
      'Il a peut-être expiré ou déjà servi. Si vous l’avez demandé sur un autre appareil, saisissez-y le code de l’e-mail.',
    backToSignIn: 'Retour à la connexion',
  },
})
