import type { Question } from '@memory-companion/domain/question'
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { columnStyle } from '../../ui/theme'
import { VirtualList } from '../../ui/VirtualList'
import { PendingQuestionRow, QuestionRow } from './QuestionRow'

/** Within this distance of the end, in points, the list follows new content. */
const END_THRESHOLD = 48

interface QuestionListProps {
  /** Oldest first. */
  questions: Question[]
  pendingText: string | null
}

/** The chat. It stays at its end as cards load or the keyboard opens, until the user scrolls up. */
export function QuestionList({ questions, pendingText }: QuestionListProps): ReactElement {
  const listRef = useRef<FlashListRef<Question>>(null)
  const scrollState = useRef({ offset: 0, isFollowingEnd: true })

  useEffect(() => {
    if (pendingText === null) return
    scrollState.current.isFollowingEnd = true
    listRef.current?.scrollToEnd()
  }, [pendingText])

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent
    const state = scrollState.current
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y
    if (distanceToEnd <= END_THRESHOLD) state.isFollowingEnd = true
    else if (contentOffset.y < state.offset) state.isFollowingEnd = false
    state.offset = contentOffset.y
  }

  function followEnd(): void {
    if (scrollState.current.isFollowingEnd) listRef.current?.scrollToEnd({ animated: false })
  }

  return (
    <VirtualList
      ref={listRef}
      data={questions}
      renderItem={renderQuestion}
      keyExtractor={(question) => question.id}
      initialScrollIndex={Math.max(0, questions.length - 1)}
      ListFooterComponent={pendingText === null ? null : <PendingQuestionRow text={pendingText} />}
      contentContainerStyle={columnStyle}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      onLayout={followEnd}
      onContentSizeChange={followEnd}
    />
  )
}

function renderQuestion({ item }: ListRenderItemInfo<Question>): ReactElement {
  return <QuestionRow question={item} />
}
