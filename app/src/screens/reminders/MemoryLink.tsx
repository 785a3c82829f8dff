import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useMemory } from '../../data/libraryQueries'
import { KIND_ICONS } from '../../memories/kindIcons'
import { MemoryPhoto } from '../../memories/MemoryPhoto'
import { openMemory } from '../../memories/openMemory'
import { Icon } from '../../ui/Icon'
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'

interface MemoryLinkProps {
  memoryId: string
  reminderTitle: string
}

/** The thumbnail that opens a reminder's memory. Renders nothing while that is only a draft. */
export function MemoryLink({ memoryId, reminderTitle }: MemoryLinkProps): ReactElement | null {
  const { t } = useTranslation()
  const { tints } = useTheme()
  const { data: memory } = useMemory(memoryId)
  if (!memory) return null
  return (
    <Touchable
      aria-label={t('reminder.openMemoryOf', { title: reminderTitle })}
      style={[styles.thumbnail, { backgroundColor: tints[memory.kind] }]}
      onPress={() => openMemory(memoryId)}
    >
      {memory.hasPhoto ? (
        <MemoryPhoto memoryId={memoryId} variant="thumb" style={styles.thumbnail} />
      ) : (
        <Icon icon={KIND_ICONS[memory.kind]} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  thumbnail: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
})
