import type { Memory } from '@memory-companion/domain/memory'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { formatFullDate } from '../../locales/formatDate'
import { KIND_ICONS } from '../../memories/kindIcons'
import { MemoryPhoto } from '../../memories/MemoryPhoto'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'
import { PhotoViewer } from './PhotoViewer'

const PHOTO_ASPECT_RATIO = 6 / 5
const PHOTO_MAX_WINDOW_FRACTION = 0.55
const LARGE_TEXT_MAX_LENGTH = 160

/** The photo with its caption, or the text on its kind's tint. */
export function MemoryHeading({ memory }: { memory: Memory }): ReactElement {
  const { t } = useTranslation()
  const { tints } = useTheme()
  const { width, height } = useWindowDimensions()
  const photoHeight = Math.min(width / PHOTO_ASPECT_RATIO, height * PHOTO_MAX_WINDOW_FRACTION)
  const [isViewerOpen, setIsViewerOpen] = useState(false)

  const subtitle = (
    <Text variant="caption" color="muted">
      {`${t(`memoryLabel.kind.${memory.kind}`)} · ${formatFullDate(memory.createdAt)}`}
    </Text>
  )
  const title = memory.text !== null && (
    <Text
      selectable
      role="heading"
      variant={memory.text.length > LARGE_TEXT_MAX_LENGTH ? 'quoteSmall' : 'quote'}
    >
      {memory.text}
    </Text>
  )

  if (!memory.hasPhoto) {
    return (
      <View style={[styles.textCard, { backgroundColor: tints[memory.kind] }]}>
        <Icon icon={KIND_ICONS[memory.kind]} size={24} />
        {title}
        {subtitle}
      </View>
    )
  }
  return (
    <View>
      <Touchable aria-label={t('memory.viewPhoto')} onPress={() => setIsViewerOpen(true)}>
        <MemoryPhoto memoryId={memory.id} variant="full" style={{ height: photoHeight }} />
      </Touchable>
      <View style={styles.caption}>
        {subtitle}
        {title}
      </View>
      {isViewerOpen && <PhotoViewer memory={memory} onClose={() => setIsViewerOpen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  textCard: {
    gap: spacing.md,
    // Clears the buttons that float above the scrolling content.
    marginTop: MIN_TOUCH_SIZE + 2 * spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.md,
  },
  caption: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
})
