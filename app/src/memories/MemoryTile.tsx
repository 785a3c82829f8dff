import type { MemoryPreview } from '@memory-companion/domain/memoryPreview'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatShortDate } from '../locales/formatDate'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { createStyleHook, radii, spacing, useTheme } from '../ui/theme'
import { Touchable } from '../ui/Touchable'
import { AI_STATE_ICONS } from './aiStateIcons'
import { getMemoryTitle } from './getMemoryTitle'
import { KIND_ICONS } from './kindIcons'
import { MemoryPhoto } from './MemoryPhoto'
import { openMemory } from './openMemory'

interface MemoryTileProps {
  memory: MemoryPreview
  today: Date
}

export const MemoryTile = memo(function MemoryTile({
  memory,
  today,
}: MemoryTileProps): ReactElement {
  const styles = useStyles()
  const { tints } = useTheme()
  const surfaceStyle = memory.hasPhoto ? styles.photoTile : { backgroundColor: tints[memory.kind] }
  return (
    <Touchable style={[styles.tile, surfaceStyle]} onPress={() => openMemory(memory.id)}>
      {memory.hasPhoto ? (
        <View style={styles.photoContent}>
          <MemoryPhoto memoryId={memory.id} variant="thumb" style={styles.photo} />
          <Text variant="section" numberOfLines={1} style={styles.caption}>
            {getMemoryTitle(memory)}
          </Text>
        </View>
      ) : (
        <View style={styles.textContent}>
          <Icon icon={KIND_ICONS[memory.kind]} />
          <Text variant="quoteSmall" numberOfLines={4}>
            {getMemoryTitle(memory)}
          </Text>
        </View>
      )}
      <TileFooter memory={memory} today={today} />
    </Touchable>
  )
})

/** Shows the AI state until it is `done`, and then the kind and date. */
function TileFooter({ memory, today }: MemoryTileProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { aiState, kind, createdAt } = memory
  const color = aiState === 'failed' ? 'danger' : 'muted'
  return (
    <View style={styles.footer}>
      {aiState !== 'done' && <Icon icon={AI_STATE_ICONS[aiState]} color={color} size={14} />}
      <Text variant="footnote" color={color} style={styles.footerText}>
        {aiState === 'done'
          ? `${t(`memoryLabel.kind.${kind}`)} · ${formatShortDate(createdAt, today)}`
          : t(`memoryLabel.state.${aiState}`)}
      </Text>
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 180,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.md,
  },
  photoTile: { backgroundColor: colors.surface, borderColor: colors.line, borderWidth: 1 },
  photoContent: { flexGrow: 1 },
  photo: { flexGrow: 1, minHeight: 124 },
  caption: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  textContent: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  footerText: { flexShrink: 1 },
}))
