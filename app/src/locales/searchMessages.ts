import { defineMessages } from './defineMessages'

export const searchMessages = defineMessages({ en: {}, es: {}, de: {}, fr: {} })
