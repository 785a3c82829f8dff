import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Notice } from '../../ui/Notice'
import { openSearch } from '../search/openSearch'

export function QuestionLimitNotice({ questionText }: { questionText: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <View role="alert" aria-live="polite">
      <Notice
        variant="warning"
        icon={Hourglass}
        title={t('error.question_limit_reached')}
        message={t('ask.limitMessage')}
        action={{ label: t('shell.search'), onPress: () => openSearch(questionText) }}
      />
    </View>
  )
}
