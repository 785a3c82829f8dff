import { defineMessages } from './defineMessages'

export const browseMessages = defineMessages({
  en: {
    title: 'Browse',
    previous: 'Previous photo',
    next: 'Next photo',
    emptyTitle: 'No photos yet',
    emptyMessage: 'Photos that you save appear here, one swipe apart.',
  },
  es: {
    title: 'Explorar',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    emptyTitle: 'Aún no hay fotos',
    emptyMessage: 'Las fotos que guardes aparecerán aquí, una tras otra.',
  },
  de: {
    title: 'Blättern',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
    emptyTitle: 'Noch keine Fotos',
    emptyMessage: 'Hier blätterst du durch die Fotos, die du speicherst.',
  },
  fr: {
    title: 'Parcourir',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    emptyTitle: 'Pas encore de photos',
    emptyMessage: 'Les photos que vous enregistrez défileront ici.',
  },
})
