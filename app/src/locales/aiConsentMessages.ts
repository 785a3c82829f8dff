import { defineMessages } from './defineMessages'

export const aiConsentMessages = defineMessages({
  en: {
    title: 'Let AI help?',
    message:
      'Summaries, tags and answers are written by {{providerName}}, an outside service. It receives your memories’ text, photos, tags and dates, and your questions and searches, but no memory marked “Keep from AI”.\n\nAllowing it also organizes what you’ve saved so far. Without it you can still save, search and ask. You can change this in Settings.',
    decline: 'Don’t allow',
    review: 'Review',
    nothingSent: 'Nothing goes to {{providerName}} unless you allow it.',
    noSummary: 'No summary',
    label: 'AI',
    on: 'On, with {{providerName}}',
    off: 'Off. Nothing goes to {{providerName}}.',
    ownServer: 'Runs on this app’s own server',
  },
  es: {
    title: '¿Usar la IA?',
    message:
      'Los resúmenes, las etiquetas y las respuestas los escribe {{providerName}}, un servicio externo. Recibe el texto, las fotos, las etiquetas y las fechas de tus recuerdos, y tus preguntas y búsquedas, pero ningún recuerdo marcado con «No enviar a la IA».\n\nSi lo permites, también se organiza lo que ya has guardado. Sin la IA puedes seguir guardando, buscando y preguntando. Puedes cambiarlo en Ajustes.',
    decline: 'No permitir',
    review: 'Revisar',
    nothingSent: 'No se envía nada a {{providerName}} sin tu permiso.',
    noSummary: 'Sin resumen',
    label: 'IA',
    on: 'Activada, con {{providerName}}',
    off: 'Desactivada. No se envía nada a {{providerName}}.',
    ownServer: 'Funciona en el servidor de esta app',
  },
  de: {
    title: 'KI nutzen?',
    message:
      'Zusammenfassungen, Tags und Antworten schreibt {{providerName}}, ein externer Dienst. Er erhält Text, Fotos, Tags und Datum deiner Einträge sowie deine Fragen und Suchanfragen, aber keinen Eintrag mit „Nicht an KI senden“.\n\nWenn du es erlaubst, wird auch bisher Gespeichertes geordnet. Speichern, suchen und fragen kannst du auch ohne KI. Ändern lässt sich das in den Einstellungen.',
    decline: 'Nicht erlauben',
    review: 'Ansehen',
    nothingSent: 'Ohne deine Erlaubnis geht nichts an {{providerName}}.',
    noSummary: 'Keine Zusammenfassung',
    label: 'KI',
    on: 'An, mit {{providerName}}',
    off: 'Aus. Nichts geht an {{providerName}}.',
    ownServer: 'Läuft auf dem Server dieser App',
  },
  fr: {
    title: 'Utiliser l’IA ?',
    message:
      'Les résumés, les tags et les réponses sont rédigés par {{providerName}}, un service externe. Il reçoit le texte, les photos, les tags et les dates de vos souvenirs, ainsi que vos questions et recherches, mais aucun souvenir marqué « Ne pas envoyer à l’IA ».\n\nSi vous l’autorisez, vos souvenirs existants seront aussi classés. Sans IA, vous pouvez toujours enregistrer, chercher et demander. Ce choix se modifie dans les réglages.',
    decline: 'Ne pas autoriser',
    review: 'Voir',
    nothingSent: 'Rien n’est envoyé à {{providerName}} sans votre accord.',
    noSummary: 'Pas de résumé',
    label: 'IA',
    on: 'Activée, avec {{providerName}}',
    off: 'Désactivée. Rien n’est envoyé à {{providerName}}.',
    ownServer: 'Fonctionne sur le serveur de cette app',
  },
})
