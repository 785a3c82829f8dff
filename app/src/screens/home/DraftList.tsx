import type { Draft } from '@memory-companion/client/drafts/draft'
import { TEXT_FIELDS } from '@memory-companion/domain/memory'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDraftList } from '../../data/draftListQuery'
import { getDraftStatus } from '../../memories/getDraftStatus'
import { KIND_ICONS } from '../../memories/kindIcons'
import { Button } from '../../ui/Button'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { createStyleHook, MAX_CONTENT_WIDTH, radii, spacing } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'

const INITIAL_ROW_COUNT = 3
const ROW_COUNT_INCREMENT = 20

/** The unfinished and the rejected captures. Renders nothing if there are none. */
export function DraftList(): ReactElement | null {
  const { t } = useTranslation()
  const styles = useStyles()
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT)
  const { data: drafts = [] } = useDraftList()
  if (drafts.length === 0) return null
  return (
    <View style={styles.list}>
      <Text role="heading" variant="section" color="muted">
        {t('home.drafts')}
      </Text>
      {drafts.slice(0, rowCount).map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      {drafts.length > rowCount && (
        <Button
          variant="outline"
          label={t('home.moreDrafts')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </View>
  )
}

function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const firstText = TEXT_FIELDS.map((field) => draft[field]?.trim()).find(Boolean)
  return (
    <Touchable
      style={styles.row}
      onPress={() => router.navigate({ pathname: '/capture', params: { draftId: draft.id } })}
    >
      <Icon icon={draft.hasPhoto ? KIND_ICONS.photo : PencilLine} color="muted" />
      <View style={styles.labels}>
        <Text numberOfLines={1}>{firstText ?? t('capture.title')}</Text>
        <Text variant="caption" color="muted">
          {getDraftStatus(draft.rejectionCode)}
        </Text>
      </View>
      <Icon icon={ChevronRight} />
    </Touchable>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  list: {
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderColor: colors.muted,
    borderRadius: radii.md,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  labels: { flex: 1 },
}))
