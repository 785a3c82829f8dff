import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AiConsentNotice } from '../../aiConsent/AiConsentNotice'
import { MoreQuestionsButton } from '../../billing/MoreQuestionsButton'
import { EmptyState } from '../../ui/EmptyState'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { ScreenBody } from '../../ui/ScreenBody'
import { ScreenFooter } from '../../ui/ScreenFooter'
import { StackHeader } from '../../ui/StackHeader'
import { Text } from '../../ui/Text'
import { columnStyle } from '../../ui/theme'
import { QuestionComposer } from './QuestionComposer'
import { QuestionLimitNotice } from './QuestionLimitNotice'
import { QuestionList } from './QuestionList'
import { useAsk } from './useAsk'

export function AskScreen(): ReactElement {
  const { t } = useTranslation()
  const { history, pendingText, remainingCount, isLimitReached, composer } = useAsk()

  function renderHistory(): ReactElement {
    if (!history.data) return <QueryFallback query={history} />
    if (history.data.length > 0 || pendingText !== null) {
      return <QuestionList questions={history.data} pendingText={pendingText} />
    }
    return (
      <ScreenBody>
        <EmptyState icon={Sparkles} title={t('ask.emptyTitle')} message={t('ask.emptyMessage')} />
      </ScreenBody>
    )
  }

  return (
    <Screen>
      <StackHeader title={t('ask.title')}>
        {remainingCount !== null && (
          <Text variant="caption" color="muted" style={styles.remaining}>
            {t('ask.remaining', { remaining: remainingCount })}
          </Text>
        )}
      </StackHeader>
      <View style={columnStyle}>
        <AiConsentNotice />
      </View>
      {renderHistory()}
      <ScreenFooter>
        {isLimitReached && <QuestionLimitNotice questionText={composer.text} />}
        {isLimitReached && <MoreQuestionsButton />}
        <QuestionComposer {...composer} />
      </ScreenFooter>
    </Screen>
  )
}

const styles = StyleSheet.create({ remaining: { textAlign: 'right' } })
