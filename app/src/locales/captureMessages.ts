import { defineMessages } from './defineMessages'

export const captureMessages = defineMessages({ en: {}, es: {}, de: {}, fr: {} })
