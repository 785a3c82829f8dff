import type { MemoryPreview } from '@memory-companion/domain/memoryPreview'
import type { ReactElement } from 'react'
import { formatDay } from '../../locales/formatDate'
import { getMemoryTitle } from '../../memories/getMemoryTitle'
import { openMemory } from '../../memories/openMemory'
import { Text } from '../../ui/Text'
import { createStyleHook, radii, spacing } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'

/** Also the control with which a keyboard or a screen reader opens the memory. */
export function PhotoCaption({ memory }: { memory: MemoryPreview }): ReactElement {
  const styles = useStyles()
  const details = [formatDay(memory.takenAt ?? memory.createdAt), memory.placeName]
  return (
    <Touchable aria-live="polite" style={styles.caption} onPress={() => openMemory(memory.id)}>
      <Text variant="quoteSmall" color="onPhoto" numberOfLines={3}>
        {getMemoryTitle(memory)}
      </Text>
      <Text variant="caption" color="onPhoto" numberOfLines={1}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  caption: {
    flex: 1,
    maxWidth: 480,
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.photoOverlay,
  },
}))
