import type { PhotoBatch } from '@memory-companion/client/photoBatches/photoBatch'
import { useMutation, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { useUpgradeAvailability } from '../../billing/useUpgradeAvailability'
import { useLibrary } from '../../data/contexts'
import { BatchProgress } from '../../photoBatches/BatchProgress'
import { useBatchClosing } from '../../photoBatches/useBatchClosing'
import { Button } from '../../ui/Button'
import { Notice } from '../../ui/Notice'
import { ScreenFooter } from '../../ui/ScreenFooter'
import { Text } from '../../ui/Text'
import { columnStyle, createStyleHook, spacing } from '../../ui/theme'

/** The progress of a started batch, and the photos that it skipped. */
export function BatchReport({ batch }: { batch: PhotoBatch }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { photoBatches } = useLibrary()
  const { id, status, fields } = batch
  const { requestClose, dialog } = useBatchClosing(batch)
  const isPaused = status === 'limitReached' || status === 'storageFull'
  const canUpgrade = useUpgradeAvailability() !== 'none' && status === 'limitReached'
  const resumption = useMutation({ mutationFn: () => photoBatches.startBatch(id, fields) })
  const { data: skippedPhotos = [] } = useQuery({
    queryKey: ['skippedPhotos', id],
    queryFn: () => photoBatches.listSkippedPhotos(id),
    meta: { topics: ['photoBatches'] },
  })

  return (
    <>
      <FlatList
        data={skippedPhotos}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <BatchProgress batch={batch} isProminent />
            {isPaused && (
              <Notice variant="warning" icon={CircleAlert} title={t(`photoBatch.${status}.hint`)} />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <View accessible style={styles.row}>
            <Text variant="label">{item.name}</Text>
            <Text variant="caption" color="muted">
              {t(`photoBatch.skipReason.${item.reason}`)}
            </Text>
          </View>
        )}
      />
      <ScreenFooter>
        {canUpgrade && (
          <Button label={t('capture.upgrade')} onPress={() => router.navigate('/plan')} />
        )}
        {isPaused && (
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={() => resumption.mutate()}
          />
        )}
        {status === 'finished' ? (
          <Button label={t('photoBatch.done')} onPress={requestClose} />
        ) : (
          <Button variant="outline" label={t('photoBatch.stop.label')} onPress={requestClose} />
        )}
      </ScreenFooter>
      {dialog}
    </>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { ...columnStyle, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  row: { paddingVertical: spacing.md, borderTopColor: colors.line, borderTopWidth: 1 },
}))
