import Search from 'lucide-react-native/icons/search'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '../../ui/IconButton'
import { Text } from '../../ui/Text'
import { createStyleHook, radii, spacing } from '../../ui/theme'
import { openSearch } from '../search/openSearch'

export function QuestionLimitNotice({ questionText }: { questionText: string }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.notice}>
      <View role="alert" aria-live="polite" style={styles.message}>
        <Text variant="label">{t('error.question_limit_reached')}</Text>
        <Text variant="caption" color="muted">
          {t('ask.limitMessage')}
        </Text>
      </View>
      <IconButton
        icon={Search}
        label={t('ask.searchInstead')}
        onPress={() => openSearch(questionText)}
      />
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.notice,
  },
  message: { flex: 1 },
}))
