import type { PhotoBatch } from '@memory-companion/client/photoBatches/photoBatch'
import { useQuery } from '@tanstack/react-query'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useLibrary } from '../../data/contexts'
import { ProgressBar } from '../../ui/ProgressBar'
import { Text } from '../../ui/Text'
import { createStyleHook, radii, spacing } from '../../ui/theme'

const MAX_TILE_COUNT = 3

export function BatchPreview({ batch }: { batch: PhotoBatch }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { photoBatches } = useLibrary()
  const { id, totalCount, unstoredCount } = batch
  const tileCount = Math.min(totalCount, MAX_TILE_COUNT)
  const { data: uris = [] } = useQuery({
    queryKey: ['batchPreviewUris', id],
    queryFn: () => photoBatches.listPreviewUris(id, MAX_TILE_COUNT),
    meta: { topics: ['photoBatches'] },
  })
  return (
    <View style={styles.preview}>
      <View aria-hidden style={styles.tiles}>
        {Array.from({ length: tileCount }, (_, index) => (
          <View key={index} style={styles.tile}>
            <Image
              source={uris[index]}
              cachePolicy="none"
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          </View>
        ))}
        {totalCount > tileCount && (
          <View style={styles.badge}>
            <Text variant="section">{`+${totalCount - tileCount}`}</Text>
          </View>
        )}
      </View>
      {unstoredCount > 0 && (
        <ProgressBar
          label={t('photoBatch.copying')}
          value={totalCount - unstoredCount}
          max={totalCount}
        />
      )}
      <Text variant="caption" color="muted">
        {t(unstoredCount > 0 ? 'photoBatch.copying' : 'photoBatch.sharedContext')}
      </Text>
    </View>
  )
}

const useStyles = createStyleHook(({ colors, tints }) => ({
  preview: { gap: spacing.sm },
  tiles: {
    flexDirection: 'row',
    gap: spacing.xs,
    width: '100%',
    aspectRatio: 9 / 4,
    overflow: 'hidden',
    borderRadius: radii.md,
  },
  tile: { flex: 1, backgroundColor: tints.photo },
  badge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}))
