import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { navigateBack } from '../shell/navigateBack'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { columnStyle, MIN_TOUCH_SIZE, spacing } from './theme'

interface StackHeaderProps extends PropsWithChildren {
  title: string
  /** Replaces the back button. */
  leading?: ReactElement
  /** Set above content that is not limited to `columnStyle`, such as a grid. */
  isFullWidth?: boolean
}

/** The header of a pushed screen. `children` are shown at its trailing edge. */
export function StackHeader({
  title,
  leading,
  isFullWidth = false,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={[styles.header, !isFullWidth && columnStyle]}>
      <View style={styles.side}>
        {leading ?? (
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
        )}
      </View>
      <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  trailing: { alignItems: 'flex-end' },
  title: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
})
