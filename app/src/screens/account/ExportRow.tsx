import Download from 'lucide-react-native/icons/download'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../ui/IconButton'
import { ListRow } from '../../ui/ListRow'
import { useExport } from './useExport'

const BYTES_PER_MEGABYTE = 1_000_000

export function ExportRow(): ReactElement {
  const { t } = useTranslation()
  const { isExporting, downloadedByteCount, startExport, cancelExport } = useExport()

  if (isExporting) {
    const megabytes = Math.round(downloadedByteCount / BYTES_PER_MEGABYTE)
    return (
      <ListRow
        icon={Download}
        label={megabytes > 0 ? t('export.progress', { megabytes }) : t('export.preparing')}
        description={t('export.keepOpen')}
        trailing={<IconButton icon={X} label={t('export.cancel')} onPress={cancelExport} />}
      />
    )
  }
  return (
    <ListRow
      icon={Download}
      label={t('export.title')}
      description={t('export.description')}
      onPress={startExport}
    />
  )
}
