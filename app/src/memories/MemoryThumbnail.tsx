import type { MemoryPreview } from '@memory-companion/domain/memoryPreview'
import History from 'lucide-react-native/icons/history'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../ui/Icon'
import { radii, useTheme } from '../ui/theme'
import { KIND_ICONS } from './kindIcons'
import { MemoryPhoto } from './MemoryPhoto'

const THUMBNAIL_SIZE = 48

interface MemoryThumbnailProps {
  memory: MemoryPreview
  /** Shows a history icon instead, for a superseded memory. */
  isEarlier?: boolean
}

/** The memory's photo, or the icon of its kind. */
export function MemoryThumbnail({ memory, isEarlier = false }: MemoryThumbnailProps): ReactElement {
  const { tints } = useTheme()
  if (isEarlier) {
    return (
      <View style={styles.thumbnail}>
        <Icon icon={History} color="muted" />
      </View>
    )
  }
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: tints[memory.kind] }]}>
      {memory.hasPhoto ? (
        <MemoryPhoto memoryId={memory.id} variant="thumb" style={styles.thumbnail} />
      ) : (
        <Icon icon={KIND_ICONS[memory.kind]} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
})
