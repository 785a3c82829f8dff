import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useDocumentDrop } from '../../incoming/useDocumentDrop'
import { Button } from '../../ui/Button'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { StackHeader } from '../../ui/StackHeader'
import { showToast } from '../../ui/toast'
import { ImportProgress } from './ImportProgress'
import { ImportStatusView } from './ImportStatusView'
import { SourceList } from './SourceList'
import { useCurrentImport } from './useCurrentImport'
import { useImportUpload } from './useImportUpload'

export function ImportScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen avoidsKeyboard={false}>
      <StackHeader title={t('import.title')} />
      <ImportContent />
    </Screen>
  )
}

function ImportContent(): ReactElement {
  const { t } = useTranslation()
  const query = useCurrentImport()
  const upload = useImportUpload()
  const status = query.data

  // A new import discards the previous one, so it must not start while that one is running.
  useDocumentDrop((documents) => {
    const isRunning = upload.isPending || status?.state === 'importing'
    if (isRunning) showToast(t('web.importIsRunning'))
    else upload.startUpload(documents)
  })

  if (upload.progress !== null) {
    return (
      <ImportProgress
        title={t('import.uploading')}
        message={t('export.keepOpen')}
        fraction={upload.progress}
      >
        <Button variant="outline" label={t('common.cancel')} onPress={upload.cancelUpload} />
      </ImportProgress>
    )
  }
  if (status === undefined) return <QueryFallback query={query} />
  // An upload that this screen is not running was abandoned. The next one replaces it.
  if (status === null || status.state === 'uploading') {
    return (
      <SourceList
        error={upload.error}
        maxUploadBytes={upload.maxUploadBytes}
        isPicking={upload.isPending}
        onPick={() => upload.startUpload()}
      />
    )
  }
  return <ImportStatusView status={status} />
}
