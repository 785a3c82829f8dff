import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsOnline } from '../data/libraryQueries'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { createStyleHook, spacing } from '../ui/theme'

/** Shows the offline banner above `children`. The banner then consumes the top safe-area inset. */
export function OfflineBannerLayout({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isOnline = useIsOnline()
  return (
    <View style={styles.layout}>
      {!isOnline && (
        <View
          role="status"
          aria-live="polite"
          style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}
        >
          <Icon icon={CloudOff} size={16} />
          <Text variant="caption" style={styles.message}>
            {t('shell.offline')}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  layout: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.notice,
  },
  message: { flexShrink: 1 },
}))
