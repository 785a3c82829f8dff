import { router, useFocusEffect, useLocalSearchParams } from 'expo-router'
import { useCallback, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePhotoBatch } from '../../photoBatches/usePhotoBatches'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { StackHeader } from '../../ui/StackHeader'
import { BatchForm } from './BatchForm'
import { BatchReport } from './BatchReport'

export function PhotoBatchScreen(): ReactElement {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = usePhotoBatch(id)
  const batch = query.data
  const isClosed = batch === null

  useFocusEffect(
    useCallback(() => {
      if (isClosed) router.dismissTo('/')
    }, [isClosed]),
  )

  if (batch?.status === 'draft') return <BatchForm key={batch.id} batch={batch} />
  return (
    <Screen>
      <StackHeader title={t('photoBatch.title')} />
      {batch ? <BatchReport batch={batch} /> : <QueryFallback query={query} />}
    </Screen>
  )
}
