import { defineMessages } from './defineMessages'

export const widgetMessages = defineMessages({
  en: {
    description: 'Save something in one tap, or go back to what you saved.',
    captureHint: 'A photo or a note',
    memoriesHint: 'Everything you saved',
  },
  es: {
    description: 'Guarda algo con un toque o vuelve a lo que has guardado.',
    captureHint: 'Una foto o una nota',
    memoriesHint: 'Todo lo guardado',
  },
  de: {
    description: 'Merk dir etwas mit einem Tipp oder öffne deine Einträge.',
    captureHint: 'Foto oder Notiz',
    memoriesHint: 'Alles Gespeicherte',
  },
  fr: {
    description: 'Enregistrez d’un geste ou retrouvez vos souvenirs.',
    captureHint: 'Photo ou note',
    memoriesHint: 'Tout retrouver',
  },
})
