import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../../ui/Text'
import { createStyleHook, radii, spacing } from '../../ui/theme'

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().bubble}>
      <Text color="background">{text}</Text>
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  bubble: {
    maxWidth: '100%',
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md + spacing.xs,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.ink,
  },
}))
