import type { PhotoBatch } from '@memory-companion/client/photoBatches/photoBatch'
import { router } from 'expo-router'
import Images from 'lucide-react-native/icons/images'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { createStyleHook, MAX_CONTENT_WIDTH, radii, spacing } from '../ui/theme'
import { Touchable } from '../ui/Touchable'
import { BatchProgress } from './BatchProgress'
import { getPhotoBatchHref } from './getPhotoBatchHref'
import { useBatchClosing } from './useBatchClosing'
import { usePhotoBatches } from './usePhotoBatches'

/** A card for each open batch. Renders nothing if there is none. */
export function PhotoBatchList(): ReactElement {
  const { data: batches = [] } = usePhotoBatches()
  return (
    <>
      {batches.map((batch) => (
        <BatchCard key={batch.id} batch={batch} />
      ))}
    </>
  )
}

function BatchCard({ batch }: { batch: PhotoBatch }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { requestClose, dialog } = useBatchClosing(batch)
  return (
    <View style={styles.card}>
      <Touchable style={styles.link} onPress={() => router.navigate(getPhotoBatchHref(batch.id))}>
        <Icon icon={Images} color="accent" />
        <View style={styles.progress}>
          <BatchProgress batch={batch} />
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={X}
        label={t(batch.status === 'finished' ? 'common.close' : 'common.cancel')}
        onPress={requestClose}
      />
      {dialog}
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    marginHorizontal: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  progress: { flex: 1 },
}))
