import type { PhotoBatch } from '@memory-companion/client/photoBatches/photoBatch'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from '../ui/ProgressBar'
import { Text } from '../ui/Text'
import { spacing } from '../ui/theme'
import { describeBatch } from './describeBatch'

interface BatchProgressProps {
  batch: PhotoBatch
  isProminent?: boolean
}

export function BatchProgress({ batch, isProminent = false }: BatchProgressProps): ReactElement {
  const { t } = useTranslation()
  const { title, message } = describeBatch(batch)
  const hasProgress = batch.status !== 'draft' && batch.status !== 'finished'
  return (
    <View>
      <Text variant={isProminent ? 'quote' : 'body'}>{title}</Text>
      {message !== null && (
        <Text variant={isProminent ? 'body' : 'caption'} color="muted">
          {message}
        </Text>
      )}
      {hasProgress && (
        <View style={styles.bar}>
          <ProgressBar
            label={t('photoBatch.saving')}
            value={batch.savedCount + batch.skippedCount}
            max={batch.totalCount}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ bar: { marginTop: spacing.sm, marginBottom: spacing.xs } })
