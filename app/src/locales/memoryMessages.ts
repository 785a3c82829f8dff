import { defineMessages } from './defineMessages'

export const memoryMessages = defineMessages({ en: {}, es: {}, de: {}, fr: {} })
