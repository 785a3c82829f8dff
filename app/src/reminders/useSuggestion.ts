import { languageSchema } from '@memory-companion/domain/account'
import type { MemoryFields } from '@memory-companion/domain/createMemory'
import { useQuery } from '@tanstack/react-query'
import { getLocales } from 'expo-localization'
import { useDeferredValue, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { getDefaultTitle } from './getDefaultTitle'
import { loadDateParser } from './loadDateParser'
import { useNow } from './useNow'

/** `createdAt` is absent for a capture that is being typed. */
export type SuggestionSource = Pick<MemoryFields, 'text' | 'note' | 'detail'> & {
  createdAt?: string
}

export interface Suggestion {
  title: string
  dueAt: string
}

export function useSuggestion(source: SuggestionSource): Suggestion | null {
  const { language } = useTranslation().i18n
  const now = useNow()
  // Parsing follows the render of each keystroke instead of delaying it.
  const { text, note, detail, createdAt } = useDeferredValue(source)
  const { data: findFutureDate } = useQuery({
    queryKey: ['dateParser'],
    queryFn: loadDateParser,
    enabled: Boolean(text || note || detail),
    // The next mount retries a failed download.
    staleTime: 0,
  })

  return useMemo(() => {
    const context = {
      now,
      writtenAt: new Date(createdAt ?? now),
      language: languageSchema.parse(language),
      isMonthFirst: getLocales()[0].regionCode === 'US',
    }
    for (const passage of [text, note, detail]) {
      const dueTime = passage && findFutureDate?.(passage, context)
      if (!dueTime) continue
      return { title: getDefaultTitle(text?.trim() || passage), dueAt: dueTime.toISOString() }
    }
    return null
  }, [findFutureDate, text, note, detail, createdAt, language, now])
}
