import type { ImportSummary } from '@memory-companion/domain/import'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CardSection } from '../../ui/CardSection'
import { Text } from '../../ui/Text'
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'
import { LIMIT_VALUES } from './limitValues'

const INITIAL_NAME_COUNT = 3

type SkippedGroup = ImportSummary['skipped'][number]

/** Names what was skipped, by reason. Renders nothing if `groups` is empty. */
export function SkippedList({
  title,
  groups,
}: {
  title: string
  groups: SkippedGroup[]
}): ReactElement | null {
  if (groups.length === 0) return null
  return (
    <View style={styles.list}>
      <CardSection title={title}>
        {groups.map((group) => (
          <SkippedGroupRow key={group.reason} {...group} />
        ))}
      </CardSection>
    </View>
  )
}

function SkippedGroupRow({ reason, count, names }: SkippedGroup): ReactElement {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleNames = isExpanded ? names : names.slice(0, INITIAL_NAME_COUNT)
  const hiddenCount = count - visibleNames.length
  const canExpand = visibleNames.length < names.length
  return (
    <View style={styles.group}>
      <Text variant="label">{t(`importReport.reason.${reason}`, LIMIT_VALUES)}</Text>
      <Text selectable variant="caption" color="muted">
        {visibleNames.join('\n')}
      </Text>
      {canExpand && (
        <Touchable style={styles.expandButton} onPress={() => setIsExpanded(true)}>
          <Text variant="section" color="accent">
            {t('importReport.more', { hiddenCount })}
          </Text>
        </Touchable>
      )}
      {!canExpand && hiddenCount > 0 && (
        <Text variant="caption" color="muted">
          {t('importReport.more', { hiddenCount })}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.sm },
  group: { gap: spacing.xs, paddingVertical: spacing.md },
  expandButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginBottom: -spacing.md },
})
