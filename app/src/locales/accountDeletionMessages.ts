import { defineMessages } from './defineMessages'

export const accountDeletionMessages = defineMessages({
  en: {
    title: 'Delete account',
    introductionTitle: 'Delete your Memory Companion account',
    introduction: 'Sign in with the account’s e-mail address. You’ll confirm on the next page.',
    signedInAs: 'You’re signed in as {{email}}.',
    dataTitle: 'Everything is erased',
    dataMessage:
      'Your memories, photos, collections, reminders and questions are erased from our server, usually in minutes and always within 30 days.',
    devicesTitle: 'Every device is signed out',
    devicesMessage: 'Each one clears its copy, drafts included, when it next connects.',
    billingTitle: 'A subscription keeps billing',
    billingMessage:
      'Deleting your account doesn’t cancel a subscription. If you have one, cancel it in the App Store or Google Play first.',
    manageSubscription: 'Manage',
    exportFirst: 'Want a copy? Let it finish downloading first.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'Everything saved under {{email}} will be erased. This can’t be undone.',
    confirm: 'Delete for good',
    deleted: 'Your account has been deleted. Signing in again starts a new, empty one.',
  },
  es: {
    title: 'Eliminar cuenta',
    introductionTitle: 'Elimina tu cuenta de Memory Companion',
    introduction:
      'Inicia sesión con el correo de la cuenta. Lo confirmarás en la página siguiente.',
    signedInAs: 'Has iniciado sesión como {{email}}.',
    dataTitle: 'Se borra todo',
    dataMessage:
      'Tus recuerdos, fotos, álbumes, avisos y preguntas se borran de nuestro servidor, normalmente en minutos y siempre en un plazo de 30 días.',
    devicesTitle: 'Se cierran todas las sesiones',
    devicesMessage:
      'Cada dispositivo borra su copia, borradores incluidos, al volver a conectarse.',
    billingTitle: 'La suscripción se sigue cobrando',
    billingMessage:
      'Eliminar la cuenta no cancela la suscripción. Si tienes una, cancélala antes en App Store o Google Play.',
    manageSubscription: 'Gestionar',
    exportFirst: '¿Quieres una copia? Espera a que se descargue.',
    submit: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmMessage: 'Se borrará todo lo guardado con {{email}}. No se puede deshacer.',
    confirm: 'Eliminar para siempre',
    deleted: 'Tu cuenta se ha eliminado. Si vuelves a iniciar sesión, crearás una nueva y vacía.',
  },
  de: {
    title: 'Konto löschen',
    introductionTitle: 'Dein Konto bei Memory Companion löschen',
    introduction:
      'Melde dich mit der E-Mail-Adresse des Kontos an. Du bestätigst auf der nächsten Seite.',
    signedInAs: 'Du bist als {{email}} angemeldet.',
    dataTitle: 'Alles wird gelöscht',
    dataMessage:
      'Deine Einträge, Fotos, Alben, Termine und Fragen werden von unserem Server gelöscht, meist in Minuten und spätestens nach 30 Tagen.',
    devicesTitle: 'Alle Geräte werden abgemeldet',
    devicesMessage: 'Jedes löscht seine Kopie samt Entwürfen, sobald es wieder verbunden ist.',
    billingTitle: 'Ein Abo wird weiter berechnet',
    billingMessage:
      'Das Löschen des Kontos beendet kein Abo. Falls du eines hast, kündige es zuerst im App Store oder bei Google Play.',
    manageSubscription: 'Zum Abo',
    exportFirst: 'Du willst eine Kopie? Warte den Download ab.',
    submit: 'Mein Konto löschen',
    confirmTitle: 'Dein Konto löschen?',
    confirmMessage:
      'Alles, was unter {{email}} gespeichert ist, wird gelöscht. Das lässt sich nicht rückgängig machen.',
    confirm: 'Endgültig löschen',
    deleted:
      'Dein Konto wurde gelöscht. Wenn du dich wieder anmeldest, entsteht ein neues, leeres.',
  },
  fr: {
    title: 'Supprimer le compte',
    introductionTitle: 'Supprimer votre compte Memory Companion',
    introduction:
      'Connectez-vous avec l’adresse e-mail du compte. Vous confirmerez à la page suivante.',
    signedInAs: 'Vous utilisez le compte {{email}}.',
    dataTitle: 'Tout est effacé',
    dataMessage:
      'Vos souvenirs, photos, collections, rappels et questions sont effacés de notre serveur, en général en quelques minutes et toujours sous 30 jours.',
    devicesTitle: 'Tous les appareils sont déconnectés',
    devicesMessage: 'Chacun efface sa copie, brouillons compris, dès son retour en ligne.',
    billingTitle: 'Un abonnement reste facturé',
    billingMessage:
      'Supprimer le compte ne résilie pas un abonnement. Si vous en avez un, résiliez-le d’abord dans l’App Store ou sur Google Play.',
    manageSubscription: 'Gérer',
    exportFirst: 'Pour garder une copie, attendez la fin du téléchargement.',
    submit: 'Supprimer mon compte',
    confirmTitle: 'Supprimer votre compte ?',
    confirmMessage: 'Tout ce qui est enregistré sous {{email}} sera effacé. C’est irréversible.',
    confirm: 'Supprimer définitivement',
    deleted: 'Votre compte a été supprimé. Une nouvelle connexion créera un compte vide.',
  },
})
