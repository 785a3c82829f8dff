import type { Anniversary } from '@memory-companion/client/memories/selectAnniversaries'
import { useQuery } from '@tanstack/react-query'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useLibrary } from '../../data/contexts'
import { useToday } from '../../data/useToday'
import { getMemoryTitle } from '../../memories/getMemoryTitle'
import { MemoryThumbnail } from '../../memories/MemoryThumbnail'
import { openMemory } from '../../memories/openMemory'
import { Text } from '../../ui/Text'
import { createStyleHook, radii, spacing } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'

/** Leaves the edge of the next card visible on the narrowest phone. */
const CARD_WIDTH = 264
const MAX_CARD_WIDTH = 420

/** The memories of today's date in earlier years. Renders nothing if there are none. */
export function OnThisDay(): ReactElement | null {
  const { t } = useTranslation()
  const styles = useStyles()
  const { memories } = useLibrary()
  const today = useToday()
  const { data: anniversaries = [] } = useQuery({
    queryKey: ['anniversaries', today],
    queryFn: () => memories.listAnniversaries(),
    meta: { topics: ['memories'] },
  })
  if (anniversaries.length === 0) return null
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section" color="muted" style={styles.heading}>
        {t('onThisDay.title')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {anniversaries.map((anniversary) => (
          <AnniversaryCard key={anniversary.memory.id} {...anniversary} />
        ))}
      </ScrollView>
    </View>
  )
}

const AnniversaryCard = memo(function AnniversaryCard({
  memory,
  yearCount,
}: Anniversary): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Touchable style={styles.card} onPress={() => openMemory(memory.id)}>
      <MemoryThumbnail memory={memory} />
      <View style={styles.labels}>
        <Text variant="section" color="accent">
          {t('onThisDay.yearsAgo', { count: yearCount })}
        </Text>
        <Text variant="quoteSmall" numberOfLines={1}>
          {getMemoryTitle(memory)}
        </Text>
      </View>
    </Touchable>
  )
})

const useStyles = createStyleHook(({ colors }) => ({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  heading: { marginHorizontal: spacing.lg },
  cards: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: {
    width: CARD_WIDTH,
    maxWidth: MAX_CARD_WIDTH,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  labels: { flex: 1 },
}))
