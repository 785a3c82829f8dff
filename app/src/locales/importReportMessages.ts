import { defineMessages } from './defineMessages'

export const importReportMessages = defineMessages({
  en: {
    memoryCount: 'New memories',
    photoCount: 'With a photo',
    collectionCount: 'Collections',
    reminderCount: 'Reminders and tasks',
    questionCount: 'Past questions',
    duplicateCount: 'Already here',
    number: '{{value, number}}',
    more: 'And {{hiddenCount, number}} more',
    reason: {
      plan_limit: 'No room in your plan',
      trashed: 'In the other app’s trash',
      deleted: 'You deleted it here earlier',
      empty: 'Nothing in it',
      unsupported_file: 'Not a kind of note we can read, and not a picture in one',
      nested_archive: 'A ZIP inside a ZIP. Unzip the outer one first.',
      newer_export: 'From a newer version than this server has',
      corrupt: 'Damaged or incomplete. Export it again.',
      encrypted: 'Content locked with a password. Remove the password first.',
      not_utf8: 'The text encoding isn’t UTF-8. Save it again as UTF-8.',
      invalid_front_matter: 'The properties between the --- lines at the top aren’t valid YAML',
      invalid_date: 'Only the date, as it isn’t written like 2024-12-31',
      too_large:
        'Over {{noteMegabytes, number}} MB for a note, or {{pictureMegabytes, number}} MB or {{megapixels, number}} megapixels for a picture',
      missing_picture: 'The picture is missing, or isn’t in the folder its note names',
      invalid_picture: 'The picture can’t be opened',
      unsupported_attachment: 'An attachment that isn’t a JPEG, PNG, GIF or WebP picture',
    },
    failure: {
      too_many_entries:
        'ZIPs can hold up to {{entryCount, number}} files in all. Import them in smaller batches.',
      archive_too_large:
        'Unzipped, that’s more than {{uncompressedGigabytes, number}} GB. Import it in smaller batches.',
      too_many_items:
        'That’s more than {{itemCount, number}} items. Import them in smaller batches.',
      server_error:
        'Something went wrong on the server. Import the same files again: nothing is added twice.',
    },
  },
  es: {
    memoryCount: 'Recuerdos nuevos',
    photoCount: 'Con foto',
    collectionCount: 'Álbumes',
    reminderCount: 'Avisos y tareas',
    questionCount: 'Preguntas anteriores',
    duplicateCount: 'Ya estaban',
    number: '{{value, number}}',
    more: 'Y {{hiddenCount, number}} más',
    reason: {
      plan_limit: 'No hay espacio en tu plan',
      trashed: 'En la papelera de la otra app',
      deleted: 'Ya lo habías eliminado aquí',
      empty: 'Sin contenido',
      unsupported_file: 'No es un tipo de nota compatible ni una imagen de una nota',
      nested_archive: 'Un ZIP dentro de otro. Descomprime antes el exterior.',
      newer_export: 'De una versión más reciente que la de este servidor',
      corrupt: 'Dañado o incompleto. Vuelve a exportarlo.',
      encrypted: 'Contenido protegido con contraseña. Quítala primero.',
      not_utf8: 'La codificación no es UTF-8. Guárdalo de nuevo como UTF-8.',
      invalid_front_matter: 'Las propiedades entre las líneas --- del inicio no son YAML válido',
      invalid_date: 'Solo la fecha, que no está escrita como 2024-12-31',
      too_large:
        'Más de {{noteMegabytes, number}} MB por nota, o {{pictureMegabytes, number}} MB o {{megapixels, number}} megapíxeles por imagen',
      missing_picture: 'Falta la imagen, o no está en la carpeta que indica su nota',
      invalid_picture: 'No se puede abrir la imagen',
      unsupported_attachment: 'Un adjunto que no es una imagen JPEG, PNG, GIF o WebP',
    },
    failure: {
      too_many_entries:
        'Los ZIP pueden contener hasta {{entryCount, number}} archivos en total. Impórtalos por partes.',
      archive_too_large:
        'Descomprimido ocupa más de {{uncompressedGigabytes, number}} GB. Impórtalo por partes.',
      too_many_items: 'Son más de {{itemCount, number}} elementos. Impórtalos por partes.',
      server_error:
        'Algo ha fallado en el servidor. Importa los mismos archivos otra vez: nada se duplica.',
    },
  },
  de: {
    memoryCount: 'Neue Einträge',
    photoCount: 'Davon mit Foto',
    collectionCount: 'Alben',
    reminderCount: 'Termine und Aufgaben',
    questionCount: 'Frühere Fragen',
    duplicateCount: 'Schon vorhanden',
    number: '{{value, number}}',
    more: 'Und {{hiddenCount, number}} mehr',
    reason: {
      plan_limit: 'Kein Platz in deinem Tarif',
      trashed: 'Im Papierkorb der anderen App',
      deleted: 'Hier schon einmal von dir gelöscht',
      empty: 'Ohne Inhalt',
      unsupported_file: 'Weder ein unterstütztes Notizformat noch ein Bild aus einer Notiz',
      nested_archive: 'Ein ZIP in einem ZIP. Entpacke zuerst das äußere.',
      newer_export: 'Aus einer neueren Version als der dieses Servers',
      corrupt: 'Beschädigt oder unvollständig. Exportiere es noch einmal.',
      encrypted: 'Inhalt mit Passwortschutz. Entferne zuerst das Passwort.',
      not_utf8: 'Die Codierung ist nicht UTF-8. Speichere die Datei als UTF-8.',
      invalid_front_matter:
        'Die Eigenschaften zwischen den --- Zeilen am Anfang sind kein gültiges YAML',
      invalid_date: 'Nur das Datum, da es nicht wie 2024-12-31 geschrieben ist',
      too_large:
        'Über {{noteMegabytes, number}} MB pro Notiz oder {{pictureMegabytes, number}} MB bzw. {{megapixels, number}} Megapixel pro Bild',
      missing_picture: 'Das Bild fehlt oder liegt nicht in dem Ordner, den seine Notiz nennt',
      invalid_picture: 'Das Bild lässt sich nicht öffnen',
      unsupported_attachment: 'Ein Anhang, der kein JPEG-, PNG-, GIF- oder WebP-Bild ist',
    },
    failure: {
      too_many_entries:
        'ZIPs dürfen insgesamt {{entryCount, number}} Dateien enthalten. Importiere sie in kleineren Teilen.',
      archive_too_large:
        'Entpackt sind das mehr als {{uncompressedGigabytes, number}} GB. Importiere es in kleineren Teilen.',
      too_many_items:
        'Das sind mehr als {{itemCount, number}} Elemente. Importiere sie in kleineren Teilen.',
      server_error:
        'Auf dem Server ist etwas schiefgegangen. Importiere dieselben Dateien noch einmal: Nichts wird doppelt angelegt.',
    },
  },
  fr: {
    memoryCount: 'Nouveaux souvenirs',
    photoCount: 'Avec photo',
    collectionCount: 'Collections',
    reminderCount: 'Rappels et tâches',
    questionCount: 'Questions passées',
    duplicateCount: 'Déjà présents',
    number: '{{value, number}}',
    more: 'Et {{hiddenCount, number}} de plus',
    reason: {
      plan_limit: 'Plus de place dans votre forfait',
      trashed: 'Dans la corbeille de l’autre app',
      deleted: 'Vous l’avez déjà supprimé ici',
      empty: 'Sans contenu',
      unsupported_file: 'Ni un format de note pris en charge, ni l’image d’une note',
      nested_archive: 'Un ZIP dans un ZIP. Décompressez d’abord le premier.',
      newer_export: 'Issu d’une version plus récente que celle de ce serveur',
      corrupt: 'Endommagé ou incomplet. Exportez-le de nouveau.',
      encrypted: 'Contenu protégé par un mot de passe. Retirez-le d’abord.',
      not_utf8: 'L’encodage n’est pas UTF-8. Réenregistrez-le en UTF-8.',
      invalid_front_matter:
        'Les propriétés entre les lignes --- du début ne sont pas du YAML valide',
      invalid_date: 'Seulement la date, qui n’est pas écrite comme 2024-12-31',
      too_large:
        'Plus de {{noteMegabytes, number}} Mo par note, ou de {{pictureMegabytes, number}} Mo ou {{megapixels, number}} mégapixels par image',
      missing_picture: 'L’image manque, ou n’est pas dans le dossier indiqué par sa note',
      invalid_picture: 'Impossible d’ouvrir l’image',
      unsupported_attachment: 'Une pièce jointe autre qu’une image JPEG, PNG, GIF ou WebP',
    },
    failure: {
      too_many_entries:
        'Les ZIP peuvent contenir {{entryCount, number}} fichiers en tout. Importez-les en plusieurs fois.',
      archive_too_large:
        'Décompressé, cela dépasse {{uncompressedGigabytes, number}} Go. Importez-le en plusieurs fois.',
      too_many_items:
        'Cela dépasse {{itemCount, number}} éléments. Importez-les en plusieurs fois.',
      server_error:
        'Une erreur est survenue sur le serveur. Réimportez les mêmes fichiers, rien ne sera ajouté en double.',
    },
  },
})
