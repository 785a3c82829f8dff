import { defineMessages } from './defineMessages'

export const askMessages = defineMessages({ en: {}, es: {}, de: {}, fr: {} })
