import { defineMessages } from './defineMessages'

export const recentlyDeletedMessages = defineMessages({
  en: {
    title: 'Recently deleted',
    emptyTitle: 'Nothing to restore',
    explanation: 'You can restore a deleted memory for about a day. Then it’s erased for good.',
    until: 'Until {{time}}',
    restore: 'Restore {{title}}',
    limitReached: 'Your plan is full. To restore this memory, delete another one or upgrade.',
  },
  es: {
    title: 'Eliminados hace poco',
    emptyTitle: 'Nada que restaurar',
    explanation:
      'Puedes restaurar un recuerdo eliminado durante casi un día. Después se borra para siempre.',
    until: 'Hasta el {{time}}',
    restore: 'Restaurar {{title}}',
    limitReached:
      'Tu plan está lleno. Para restaurar este recuerdo, elimina otro o mejora tu plan.',
  },
  de: {
    title: 'Zuletzt gelöscht',
    emptyTitle: 'Nichts gelöscht',
    explanation:
      'Gelöschte Einträge kannst du etwa einen Tag lang wiederherstellen. Danach sind sie endgültig weg.',
    until: 'Bis {{time}}',
    restore: '{{title}} wiederherstellen',
    limitReached:
      'Dein Tarif ist voll. Lösche zum Wiederherstellen einen anderen Eintrag oder wechsle den Tarif.',
  },
  fr: {
    title: 'Supprimés récemment',
    emptyTitle: 'Rien à restaurer',
    explanation:
      'Un souvenir supprimé peut être restauré pendant environ un jour. Il est ensuite effacé définitivement.',
    until: 'Jusqu’au {{time}}',
    restore: 'Restaurer {{title}}',
    limitReached:
      'Votre offre est pleine. Pour restaurer ce souvenir, supprimez-en un autre ou changez d’offre.',
  },
})
