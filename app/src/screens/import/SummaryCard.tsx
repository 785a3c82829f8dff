import type { ImportSummary } from '@memory-companion/domain/import'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '../../ui/Card'
import { ListRow } from '../../ui/ListRow'
import { Text } from '../../ui/Text'

const COUNT_KEYS = [
  'memoryCount',
  'photoCount',
  'collectionCount',
  'reminderCount',
  'questionCount',
  'duplicateCount',
] as const

/** Lists the counts that are not zero. Renders nothing if all are. */
export function SummaryCard({ summary }: { summary: ImportSummary }): ReactElement | null {
  const { t } = useTranslation()
  const keys = COUNT_KEYS.filter((key) => summary[key] > 0)
  if (keys.length === 0) return null
  return (
    <Card>
      {keys.map((key) => (
        <View key={key} accessible>
          <ListRow
            label={t(`importReport.${key}`)}
            trailing={
              <Text variant="title">{t('importReport.number', { value: summary[key] })}</Text>
            }
          />
        </View>
      ))}
    </Card>
  )
}
