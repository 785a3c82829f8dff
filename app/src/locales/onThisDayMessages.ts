import { defineMessages } from './defineMessages'

export const onThisDayMessages = defineMessages({
  en: {
    title: 'On this day',
    yearsAgo_one: '{{count, number}} year ago',
    yearsAgo_other: '{{count, number}} years ago',
  },
  es: {
    title: 'Tal día como hoy',
    yearsAgo_one: 'Hace {{count, number}} año',
    yearsAgo_other: 'Hace {{count, number}} años',
  },
  de: {
    title: 'An diesem Tag',
    yearsAgo_one: 'Vor {{count, number}} Jahr',
    yearsAgo_other: 'Vor {{count, number}} Jahren',
  },
  fr: {
    title: 'Ce jour-là',
    yearsAgo_one: 'Il y a {{count, number}} an',
    yearsAgo_other: 'Il y a {{count, number}} ans',
  },
})
