import type { Memory } from '@memory-companion/domain/memory'
import { findBestExcerpt } from '@memory-companion/recall/findBestExcerpt'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatDay } from '../locales/formatDate'
import { HighlightedText } from '../ui/HighlightedText'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { createStyleHook, radii, spacing } from '../ui/theme'
import { Touchable } from '../ui/Touchable'
import { getMemoryTitle } from './getMemoryTitle'
import { MemoryThumbnail } from './MemoryThumbnail'
import { openMemory } from './openMemory'

interface MemoryCardProps {
  memory: Memory
  /** A search query or a question. The card shows and highlights the passage that matches it. */
  query?: string
  /** Labels the memory as the current one about its subject, or as a superseded one. */
  variant?: 'latest' | 'earlier'
}

/** A memory as a row that opens its detail screen. */
export function MemoryCard({ memory, query = '', variant }: MemoryCardProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const isEarlier = variant === 'earlier'
  const excerpt = findBestExcerpt(memory, query)
  // A match in a tag, a name or a note does not identify the memory, so it goes below the title.
  const isExcerptTitle = excerpt?.field === (memory.text ? 'text' : 'photoText')
  const title = isExcerptTitle ? excerpt.text : getMemoryTitle(memory)

  function getLabel(): string {
    if (variant) return t(`ask.${variant}`)
    if (isExcerptTitle && !memory.text) return t('memoryLabel.field.photoText')
    return t(`memoryLabel.kind.${memory.kind}`)
  }

  return (
    <Touchable
      style={[styles.card, !isEarlier && styles.filled]}
      onPress={() => openMemory(memory.id)}
    >
      <MemoryThumbnail memory={memory} isEarlier={isEarlier} />
      <View style={styles.labels}>
        <HighlightedText
          text={collapseWhitespace(title)}
          query={query}
          color={isEarlier ? 'muted' : 'ink'}
          numberOfLines={isExcerptTitle ? undefined : 2}
          style={styles.title}
        />
        {excerpt && excerpt.text !== title && (
          <Text variant="caption" color="muted">
            {t('search.matchedField', { field: t(`memoryLabel.field.${excerpt.field}`) })}{' '}
            <HighlightedText
              variant="caption"
              text={collapseWhitespace(excerpt.text)}
              query={query}
            />
          </Text>
        )}
        <Text variant="caption" color="muted">
          {`${getLabel()} · ${formatDay(memory.takenAt ?? memory.createdAt)}`}
        </Text>
      </View>
      <Icon icon={ChevronRight} color={isEarlier ? 'muted' : 'ink'} size={18} />
    </Touchable>
  )
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ')
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderColor: colors.line,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  filled: { backgroundColor: colors.surface },
  labels: { flex: 1, paddingLeft: spacing.xs },
  title: { fontSize: 15, lineHeight: 20 },
}))
