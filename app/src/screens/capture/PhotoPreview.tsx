import { Image } from 'expo-image'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { createStyleHook, radii, spacing } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'

interface PhotoPreviewProps {
  uri: string
  onPress: () => void
}

export function PhotoPreview({ uri, onPress }: PhotoPreviewProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Touchable style={styles.frame} onPress={onPress}>
      <Image
        source={{ uri }}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.badge}>
        <Icon icon={RefreshCw} size={14} />
        <Text variant="section">{t('capture.changePhoto')}</Text>
      </View>
    </Touchable>
  )
}

const useStyles = createStyleHook(({ colors, tints }) => ({
  frame: {
    width: '100%',
    aspectRatio: 8 / 5,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: tints.photo,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}))
