import { hasErrorCode } from '@memory-companion/client/api/apiErrors'
import { newQuestionSchema, type Question } from '@memory-companion/domain/question'
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useLibrary } from '../../data/contexts'
import { getAnswerText } from './getAnswerText'
import type { QuestionComposerProps } from './QuestionComposer'
import { useRemainingQuestionCount } from './useRemainingQuestionCount'

interface AskState {
  history: UseQueryResult<Question[]>
  /** The submitted question, until its answer is in `history`. */
  pendingText: string | null
  remainingCount: number | null
  isLimitReached: boolean
  composer: QuestionComposerProps
}

interface Submission {
  text: string
  previousQuestionId: string | undefined
}

export function useAsk(): AskState {
  const { ask } = useLibrary()
  const [text, setText] = useState('')
  const remainingCount = useRemainingQuestionCount()
  const history = useQuery({
    queryKey: ['questions'],
    queryFn: () => ask.listQuestions(),
    meta: { topics: ['questions'] },
  })
  const { mutate, reset, isPending, variables, error } = useMutation({
    mutationFn: (submission: Submission) =>
      ask.askQuestion(newQuestionSchema.parse(submission).text),
    async onSuccess(question) {
      AccessibilityInfo.announceForAccessibility(getAnswerText(question))
      await history.refetch()
    },
    // The failed question returns to the field, before anything typed since it was sent.
    onError: (_error, submission) => setText((newText) => `${submission.text} ${newText}`.trim()),
    meta: { showsErrorInline: true },
  })
  const lastQuestionId = history.data?.at(-1)?.id
  const isLimitError = hasErrorCode(error, 'question_limit_reached')
  const canSubmit = text.trim() !== '' && !isPending

  // Once the synced count confirms the limit, the error is dropped so that it cannot outlast it.
  useEffect(() => {
    if (isLimitError && remainingCount === 0) reset()
  }, [isLimitError, remainingCount, reset])

  function submitQuestion(): void {
    if (!canSubmit) return
    setText('')
    mutate({ text, previousQuestionId: lastQuestionId })
  }

  return {
    history,
    // Sync can deliver the answer before the request itself returns.
    pendingText:
      isPending && variables.previousQuestionId === lastQuestionId ? variables.text : null,
    remainingCount,
    isLimitReached: isLimitError || remainingCount === 0,
    composer: {
      text,
      canSubmit,
      error: isLimitError ? null : error,
      onChangeText: setText,
      onSubmit: submitQuestion,
    },
  }
}
