import { hasErrorCode } from '@memory-companion/client/api/apiErrors'
import Archive from 'lucide-react-native/icons/archive'
import FileText from 'lucide-react-native/icons/file-text'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorMessage } from '../../locales/getErrorMessage'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { ErrorText } from '../../ui/ErrorText'
import { ListRow } from '../../ui/ListRow'
import { ScreenBody } from '../../ui/ScreenBody'
import { ScreenFooter } from '../../ui/ScreenFooter'
import { Text } from '../../ui/Text'
import { LIMIT_VALUES } from './limitValues'

const SOURCES = [
  { key: 'keep', icon: Lightbulb },
  { key: 'evernote', icon: NotebookText },
  { key: 'text', icon: FileText },
  { key: 'export', icon: Archive },
] as const

interface SourceListProps {
  error: Error | null
  maxUploadBytes: number
  isPicking: boolean
  onPick: () => void
}

/** Says how to get the files from each app, and opens the picker. */
export function SourceList({
  error,
  maxUploadBytes,
  isPicking,
  onPick,
}: SourceListProps): ReactElement {
  const { t } = useTranslation()
  const limitValues = { ...LIMIT_VALUES, uploadGigabytes: maxUploadBytes / 1e9 }
  return (
    <>
      <ScreenBody isTextOnly>
        <Text role="heading" variant="quote">
          {t('import.introTitle')}
        </Text>
        <Text color="muted">{t('import.introMessage')}</Text>
        <Card>
          {SOURCES.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              label={t(`import.source.${key}`)}
              description={t(`import.sourceHint.${key}`)}
            />
          ))}
        </Card>
        <Text variant="caption" color="muted">
          {t('import.limits', limitValues)}
        </Text>
      </ScreenBody>
      <ScreenFooter>
        {error && (
          <ErrorText
            message={
              hasErrorCode(error, 'payload_too_large')
                ? t('import.selectionTooLarge', limitValues)
                : getErrorMessage(error)
            }
          />
        )}
        <Button label={t('import.chooseFiles')} isLoading={isPicking} onPress={onPick} />
      </ScreenFooter>
    </>
  )
}
