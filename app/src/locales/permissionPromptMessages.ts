import { defineMessages } from './defineMessages'

/** The texts of iOS's permission dialogs. The app config compiles them into the native project. */
export const permissionPromptMessages = defineMessages({
  en: {
    camera: 'Take a photo of something you want to remember.',
    photos: 'Choose a photo to save as a memory.',
    location: 'Add where you are to a memory, only when you ask for it.',
  },
  es: {
    camera: 'Haz una foto de algo que quieras recordar.',
    photos: 'Elige una foto para guardarla como recuerdo.',
    location: 'Añade dónde estás a un recuerdo, solo cuando tú lo pidas.',
  },
  de: {
    camera: 'Fotografiere etwas, das du dir merken möchtest.',
    photos: 'Wähle ein Foto aus, um es als Eintrag zu speichern.',
    location: 'Füge einem Eintrag deinen Standort hinzu, nur wenn du es möchtest.',
  },
  fr: {
    camera: 'Prenez en photo ce dont vous voulez vous souvenir.',
    photos: 'Choisissez une photo à enregistrer comme souvenir.',
    location: 'Ajoutez votre position à un souvenir, uniquement à votre demande.',
  },
})
