import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useLibrary } from '../../data/contexts'
import { MemoryCard } from '../../memories/MemoryCard'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/theme'

interface HistorySectionProps {
  memoryId: string
  direction: 'earlier' | 'later'
}

/** Other memories about the same subject, newest first. Renders nothing if there are none. */
export function HistorySection({ memoryId, direction }: HistorySectionProps): ReactElement | null {
  const { t } = useTranslation()
  const { search } = useLibrary()
  const { data: history } = useQuery({
    queryKey: ['memoryHistory', memoryId],
    queryFn: () => search.getMemoryHistory(memoryId),
    meta: { topics: ['memories'] },
  })
  // The later section is above the rest of the screen, and only its newest memory is current.
  const memories = (direction === 'later' ? history?.later.slice(0, 1) : history?.earlier) ?? []
  if (memories.length === 0) return null
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section" color="muted">
        {t(`memory.history.${direction}`)}
      </Text>
      {memories.map((memory) => (
        <MemoryCard
          key={memory.id}
          memory={memory}
          variant={direction === 'earlier' ? 'earlier' : undefined}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.xs } })
