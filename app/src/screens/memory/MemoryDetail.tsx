import type { Memory } from '@memory-companion/domain/memory'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import BellPlus from 'lucide-react-native/icons/bell-plus'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import MoveRight from 'lucide-react-native/icons/move-right'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useLibrary } from '../../data/contexts'
import { navigateBack } from '../../shell/navigateBack'
import { Button } from '../../ui/Button'
import { IconButton } from '../../ui/IconButton'
import { Screen } from '../../ui/Screen'
import { ScreenFooter } from '../../ui/ScreenFooter'
import { columnStyle, createStyleHook, spacing } from '../../ui/theme'
import { ConflictList } from './ConflictList'
import { ContextCard } from './ContextCard'
import { HistorySection } from './HistorySection'
import { MemoryActions } from './MemoryActions'
import { MemoryHeading } from './MemoryHeading'
import { PhotoTextCard } from './PhotoTextCard'
import { ReminderSection } from './ReminderSection'
import { SummaryCard } from './SummaryCard'
import { TagList } from './TagList'

/** From this scroll offset, text may be behind the toolbar instead of the photo. */
const OPAQUE_TOOLBAR_MIN_OFFSET = 160

interface MemoryDetailProps {
  memory: Memory
  onDelete: () => void
}

export function MemoryDetail({ memory, onDelete }: MemoryDetailProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { memories } = useLibrary()
  const [isScrolled, setIsScrolled] = useState(false)
  const isToolbarOpaque = isScrolled || !memory.hasPhoto
  const retry = useMutation({ mutationFn: () => memories.retryMemory(memory.id) })

  function openEditor(): void {
    router.navigate(`/memory/${memory.id}/edit`)
  }

  function openNewReminder(): void {
    router.navigate({ pathname: '/reminder/new', params: { memoryId: memory.id } })
  }

  function captureReplacement(): void {
    router.navigate({ pathname: '/capture', params: { replacesId: memory.id } })
  }

  return (
    <Screen avoidsKeyboard={false}>
      <View style={styles.body}>
        <View style={[styles.toolbar, isToolbarOpaque && styles.opaqueToolbar]}>
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
          <MemoryActions
            memory={memory}
            onEdit={openEditor}
            onReplace={captureReplacement}
            onRetry={() => retry.mutate()}
            onDelete={onDelete}
          />
        </View>
        <ScrollView
          contentContainerStyle={columnStyle}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_TOOLBAR_MIN_OFFSET)
          }
        >
          <MemoryHeading memory={memory} />
          <View style={styles.sections}>
            <HistorySection memoryId={memory.id} direction="later" />
            <ConflictList memory={memory} />
            <SummaryCard memory={memory} onRetry={() => retry.mutate()} />
            <TagList memory={memory} />
            <ContextCard memory={memory} />
            <ReminderSection memory={memory} />
            <PhotoTextCard photoText={memory.photoText} />
            <Button
              variant="outline"
              icon={MoveRight}
              label={t('memory.movedIt')}
              onPress={captureReplacement}
            />
            <HistorySection memoryId={memory.id} direction="earlier" />
          </View>
        </ScrollView>
      </View>
      <ScreenFooter>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('common.edit')}
            style={styles.button}
            onPress={openEditor}
          />
          <Button
            variant="secondary"
            icon={BellPlus}
            label={t('reminder.remindMe')}
            style={styles.button}
            onPress={openNewReminder}
          />
        </View>
      </ScreenFooter>
    </Screen>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  body: { flex: 1 },
  toolbar: {
    ...columnStyle,
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  opaqueToolbar: { backgroundColor: colors.background, pointerEvents: 'auto' },
  sections: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}))
