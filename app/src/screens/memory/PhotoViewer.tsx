import type { Memory } from '@memory-companion/domain/memory'
import { StatusBar } from 'expo-status-bar'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaView } from 'react-native-safe-area-context'
import { ResumableZoom } from 'react-native-zoom-toolkit'
import { getMemoryTitle } from '../../memories/getMemoryTitle'
import { MemoryPhoto } from '../../memories/MemoryPhoto'
import { IconButton } from '../../ui/IconButton'
import { ScreenModal } from '../../ui/ScreenModal'
import { createStyleHook, spacing } from '../../ui/theme'

const MAX_ZOOM_SCALE = 4

interface PhotoViewerProps {
  memory: Memory
  onClose: () => void
}

/** The uncropped photo, with pinch and double-tap zoom. */
export function PhotoViewer({ memory, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { width, height } = useWindowDimensions()
  return (
    <ScreenModal
      animationType="fade"
      aria-label={t('memoryLabel.kind.photo')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* A modal is a separate native root, with its own gesture handling. */}
      <GestureHandlerRootView style={styles.viewer}>
        <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
          <MemoryPhoto
            memoryId={memory.id}
            variant="full"
            contentFit="contain"
            allowDownscaling={false}
            label={getMemoryTitle(memory)}
            style={[styles.photo, { width, height }]}
          />
        </ResumableZoom>
        <SafeAreaView edges={['top', 'left']} style={styles.toolbar}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </SafeAreaView>
      </GestureHandlerRootView>
    </ScreenModal>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackground },
  photo: { backgroundColor: colors.photoBackground },
  toolbar: { position: 'absolute', top: spacing.md, left: spacing.lg },
}))
