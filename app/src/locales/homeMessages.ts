import { defineMessages } from './defineMessages'

export const homeMessages = defineMessages({ en: {}, es: {}, de: {}, fr: {} })
