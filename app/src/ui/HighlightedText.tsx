import { findMatchRanges } from '@memory-companion/recall/findMatchRanges'
import type { ReactElement, ReactNode } from 'react'
import { Text as NativeText } from 'react-native'
import { Text, type TextProps } from './Text'
import { createStyleHook, typography } from './theme'

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string
  /** A search query or a question. */
  query: string
}

/** Shows `text` with the words that match `query` highlighted. */
export function HighlightedText({ text, query, ...props }: HighlightedTextProps): ReactElement {
  const styles = useStyles()
  const segments: ReactNode[] = []
  let offset = 0
  for (const { start, end } of findMatchRanges(text, query)) {
    segments.push(
      text.slice(offset, start),
      <NativeText key={start} style={styles.match}>
        {text.slice(start, end)}
      </NativeText>,
    )
    offset = end
  }
  segments.push(text.slice(offset))
  return <Text {...props}>{segments}</Text>
}

const useStyles = createStyleHook(({ colors }) => ({
  match: {
    color: colors.accent,
    backgroundColor: colors.softAccent,
    fontFamily: typography.button.fontFamily,
  },
}))
