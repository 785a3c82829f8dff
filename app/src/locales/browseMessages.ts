import { defineMessages } from './defineMessages'

export const browseMessages = defineMessages({ en: {}, es: {}, de: {}, fr: {} })
