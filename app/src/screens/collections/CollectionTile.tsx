import type { CollectionSummary } from '@memory-companion/client/library'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FIELD_ICONS } from '../../memories/fieldIcons'
import { MemoryPhoto } from '../../memories/MemoryPhoto'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { createStyleHook, radii, spacing, useTheme } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'
import { openCollection } from './openCollection'

export function CollectionTile({ collection }: { collection: CollectionSummary }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { id, name, memoryCount, coverMemoryId } = collection
  const tints = Object.values(useTheme().tints)
  // Derived from the id, so that a collection has the same tint on every device.
  const tint = tints[parseInt(id.slice(-4), 16) % tints.length]
  return (
    <Touchable style={styles.tile} onPress={() => openCollection(id)}>
      {coverMemoryId ? (
        <MemoryPhoto memoryId={coverMemoryId} variant="thumb" style={styles.cover} />
      ) : (
        <View style={[styles.cover, { backgroundColor: tint }]}>
          <Icon icon={FIELD_ICONS.collection} size={32} />
        </View>
      )}
      <View style={styles.labels}>
        <Text variant="quoteSmall" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="footnote" color="muted">
          {t('collections.memoryCount', { count: memoryCount })}
        </Text>
      </View>
    </Touchable>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  cover: { width: '100%', aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center' },
  labels: { gap: spacing.xs, padding: spacing.md },
}))
