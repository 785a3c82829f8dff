import type { LucideIcon } from 'lucide-react-native'
import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { createStyleHook, radii, spacing } from './theme'

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon
  title: string
  message: string
}

/** Explains why there is no content. `children` are the actions that the user can take next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon icon={icon} color="accent" size={28} />
      </View>
      <Text role="heading" variant="quote" style={styles.text}>
        {title}
      </Text>
      <Text color="muted" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  badge: {
    padding: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.softAccent,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { minWidth: 180, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
}))
