import type { PhotoVariant } from '@memory-companion/domain/photo'
import { Image } from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Icon } from '../ui/Icon'
import { createStyleHook } from '../ui/theme'
import { usePhotoUri } from './usePhotoUri'

interface MemoryPhotoProps {
  memoryId: string
  variant: PhotoVariant
  contentFit?: 'cover' | 'contain'
  /** Set to false for zoom. By default, a phone decodes only as many pixels as the view has. */
  allowDownscaling?: boolean
  /** Omit inside a control that has its own label. */
  label?: string
  style?: StyleProp<ViewStyle>
}

/** A memory's photo. The thumbnail is shown for as long as the full variant is unavailable. */
export function MemoryPhoto({
  memoryId,
  variant,
  contentFit = 'cover',
  allowDownscaling = true,
  label = '',
  style,
}: MemoryPhotoProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const variantQuery = usePhotoUri(memoryId, variant)
  const thumbQuery = usePhotoUri(memoryId, 'thumb')
  const uri = variantQuery.data ?? thumbQuery.data
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={memoryId}
          // The file is already local, and a disk cache would keep a copy after its deletion.
          cachePolicy="memory"
          // Lists mount a photo ahead of time, and lazy loading would wait until it is visible.
          loading="eager"
          contentFit={contentFit}
          allowDownscaling={allowDownscaling}
          accessible={label !== ''}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        !variantQuery.isPending && (
          <View accessible role="img" aria-label={t('memoryLabel.photoUnavailable')}>
            <Icon icon={ImageOff} color="muted" />
          </View>
        )
      )}
    </View>
  )
}

const useStyles = createStyleHook(({ tints }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: tints.photo,
  },
}))
