import { router } from 'expo-router'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { createStyleHook, MAX_CONTENT_WIDTH, radii, spacing } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'

export function AskBar(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Touchable style={styles.bar} onPress={() => router.navigate('/ask')}>
      <Icon icon={Sparkles} color="accent" />
      <Text color="muted" style={styles.label}>
        {t('ask.placeholder')}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    minHeight: 52,
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flex: 1 },
}))
