import { defineMessages } from './defineMessages'

export const exportMessages = defineMessages({
  en: {
    sectionTitle: 'Your data',
    title: 'Export everything',
    description: 'A ZIP file with your memories, photos and a list for spreadsheets',
    preparing: 'Exporting…',
    progress: 'Exporting… {{megabytes, number}} MB',
    keepOpen: 'Keep this screen open.',
    cancel: 'Cancel export',
    omittedItems_one:
      '{{count, number}} draft or photo is only on this device and isn’t in the export.',
    omittedItems_other:
      '{{count, number}} drafts or photos are only on this device and aren’t in the export.',
  },
  es: {
    sectionTitle: 'Tus datos',
    title: 'Exportar todo',
    description: 'Un archivo ZIP con tus recuerdos, fotos y una lista para hojas de cálculo',
    preparing: 'Exportando…',
    progress: 'Exportando… {{megabytes, number}} MB',
    keepOpen: 'Mantén esta pantalla abierta.',
    cancel: 'Cancelar la exportación',
    omittedItems_one:
      '{{count, number}} borrador o foto solo está en este dispositivo y no se ha exportado.',
    omittedItems_other:
      '{{count, number}} borradores o fotos solo están en este dispositivo y no se han exportado.',
  },
  de: {
    sectionTitle: 'Deine Daten',
    title: 'Alles exportieren',
    description: 'Eine ZIP-Datei mit deinen Einträgen, Fotos und einer Liste als Tabelle',
    preparing: 'Export läuft…',
    progress: 'Export läuft… {{megabytes, number}} MB',
    keepOpen: 'Lass diese Seite geöffnet.',
    cancel: 'Export abbrechen',
    omittedItems_one:
      '{{count, number}} Entwurf oder Foto ist nur auf diesem Gerät und fehlt im Export.',
    omittedItems_other:
      '{{count, number}} Entwürfe oder Fotos sind nur auf diesem Gerät und fehlen im Export.',
  },
  fr: {
    sectionTitle: 'Vos données',
    title: 'Tout exporter',
    description: 'Un fichier ZIP avec vos souvenirs, vos photos et une liste pour tableur',
    preparing: 'Export en cours…',
    progress: 'Export en cours… {{megabytes, number}} Mo',
    keepOpen: 'Gardez cet écran ouvert.',
    cancel: 'Annuler l’export',
    omittedItems_one:
      '{{count, number}} brouillon ou photo n’existe que sur cet appareil et manque à l’export.',
    omittedItems_other:
      '{{count, number}} brouillons ou photos n’existent que sur cet appareil et manquent à l’export.',
  },
})
