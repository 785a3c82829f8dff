import { defineMessages } from './defineMessages'

export const answerReportMessages = defineMessages({
  en: {
    report: 'Report this answer',
    reported: 'Answer reported',
    reason: {
      wrong: 'It’s wrong',
      outdated: 'It’s out of date',
      missedMemory: 'It missed something I saved',
      offensive: 'It’s offensive or harmful',
    },
    disclosure: 'The people who run this app can read the question and answer you report.',
    thanks: 'Thanks for telling us',
  },
  es: {
    report: 'Informar de esta respuesta',
    reported: 'Respuesta notificada',
    reason: {
      wrong: 'Es incorrecta',
      outdated: 'Está desactualizada',
      missedMemory: 'Omite algo que guardé',
      offensive: 'Es ofensiva o dañina',
    },
    disclosure: 'Quienes gestionan esta app podrán leer la pregunta y la respuesta.',
    thanks: 'Gracias por avisarnos',
  },
  de: {
    report: 'Antwort melden',
    reported: 'Antwort gemeldet',
    reason: {
      wrong: 'Sie ist falsch',
      outdated: 'Sie ist veraltet',
      missedMemory: 'Sie übersieht einen Eintrag',
      offensive: 'Sie ist anstößig oder schädlich',
    },
    disclosure: 'Die Betreiber dieser App können die gemeldete Frage und Antwort lesen.',
    thanks: 'Danke für deinen Hinweis',
  },
  fr: {
    report: 'Signaler cette réponse',
    reported: 'Réponse signalée',
    reason: {
      wrong: 'Elle est fausse',
      outdated: 'Elle n’est plus à jour',
      missedMemory: 'Elle oublie un de mes souvenirs',
      offensive: 'Elle est offensante ou dangereuse',
    },
    disclosure: 'Les responsables de cette app pourront lire la question et la réponse signalées.',
    thanks: 'Merci de nous l’avoir signalé',
  },
})
