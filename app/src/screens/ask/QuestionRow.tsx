import type { Question } from '@memory-companion/domain/question'
import { useRecyclingState } from '@shopify/flash-list'
import { router } from 'expo-router'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Plus from 'lucide-react-native/icons/plus'
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useMemory } from '../../data/libraryQueries'
import { MemoryCard } from '../../memories/MemoryCard'
import { Chip } from '../../ui/Chip'
import { ChipGroup } from '../../ui/ChipGroup'
import { Text } from '../../ui/Text'
import { spacing, useTheme } from '../../ui/theme'
import { getAnswerText } from './getAnswerText'
import { QuestionBubble } from './QuestionBubble'
import { ReportAnswerButton } from './ReportAnswerButton'

/** An answer of more than about one line is set in smaller type. */
const MAX_SHORT_ANSWER_LENGTH = 32

/** More cards would push the answer off a phone's screen while the keyboard is open. */
const INITIAL_EARLIER_COUNT = 1

/** A question with its answer and the memories that the answer cites. */
export function QuestionRow({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation()
  const { text, answer, answerType, citedMemoryIds, earlierMemoryIds } = question
  const hasSources = citedMemoryIds.length > 0
  const [earlierCount, setEarlierCount] = useRecyclingState(INITIAL_EARLIER_COUNT, [question.id])
  return (
    <RowLayout questionText={text}>
      <View style={styles.answer}>
        <Text
          selectable
          style={styles.answerText}
          variant={hasSources && answer.length <= MAX_SHORT_ANSWER_LENGTH ? 'quote' : 'quoteSmall'}
          color={hasSources ? 'ink' : 'muted'}
        >
          {getAnswerText(question)}
        </Text>
        {answerType !== 'redacted' && <ReportAnswerButton key={question.id} question={question} />}
      </View>
      {citedMemoryIds.map((id, index) => (
        <SourceCard
          key={id}
          memoryId={id}
          query={text}
          variant={index === 0 && earlierMemoryIds.length > 0 ? 'latest' : undefined}
        />
      ))}
      {earlierMemoryIds.slice(0, earlierCount).map((id) => (
        <SourceCard key={id} memoryId={id} query={text} variant="earlier" />
      ))}
      {earlierCount < earlierMemoryIds.length && (
        <ChipGroup>
          <Chip
            variant="plain"
            label={t('ask.showOlder')}
            trailingIcon={ChevronDown}
            onPress={() => setEarlierCount(earlierMemoryIds.length)}
          />
        </ChipGroup>
      )}
      {answerType === 'notFound' && (
        <ChipGroup>
          <Chip icon={Plus} label={t('ask.saveNow')} onPress={() => router.push('/capture')} />
        </ChipGroup>
      )}
    </RowLayout>
  )
}

export function PendingQuestionRow({ text }: { text: string }): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <RowLayout questionText={text}>
      <View role="status" style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text color="muted" style={styles.progressText}>
          {t('ask.answering')}
        </Text>
      </View>
    </RowLayout>
  )
}

function RowLayout({
  questionText,
  children,
}: PropsWithChildren<{ questionText: string }>): ReactElement {
  return (
    <View role="article" style={styles.row}>
      <View style={styles.question}>
        <QuestionBubble text={questionText} />
      </View>
      {children}
    </View>
  )
}

type SourceCardProps = Omit<ComponentProps<typeof MemoryCard>, 'memory'> & { memoryId: string }

/** Renders nothing until the memory has synced to this device. */
function SourceCard({ memoryId, ...cardProps }: SourceCardProps): ReactElement | null {
  const memory = useMemory(memoryId).data
  return memory ? <MemoryCard memory={memory} {...cardProps} /> : null
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  question: { paddingLeft: spacing.xxl },
  answer: { flexDirection: 'row', alignItems: 'flex-start' },
  answerText: { flex: 1, alignSelf: 'center' },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  progressText: { flex: 1 },
})
