import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react'
import { View } from 'react-native'
import { createStyleHook, radii, spacing } from './theme'

/** A bordered surface with a divider between its children. */
export function Card({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  divider: { borderTopColor: colors.line, borderTopWidth: 1 },
}))
