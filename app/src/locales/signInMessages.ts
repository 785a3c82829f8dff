import { defineMessages } from './defineMessages'

export const signInMessages = defineMessages({ en: {}, es: {}, de: {}, fr: {} })
