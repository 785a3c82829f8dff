import type { MemoryPreview } from '@memory-companion/domain/memoryPreview'
import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../ui/Text'
import { createStyleHook, radii, spacing } from '../ui/theme'
import { getMemoryTitle } from './getMemoryTitle'
import { MemoryThumbnail } from './MemoryThumbnail'

interface MemoryRowProps extends PropsWithChildren {
  memory: MemoryPreview
  caption: string
}

/** A memory as an item of a full-width list. `children` are shown at its trailing edge. */
export function MemoryRow({ memory, caption, children }: MemoryRowProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.row}>
      <MemoryThumbnail memory={memory} />
      <View style={styles.labels}>
        <Text numberOfLines={2}>{getMemoryTitle(memory)}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  labels: { flex: 1 },
}))
