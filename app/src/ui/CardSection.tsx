import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from './Card'
import { Text } from './Text'
import { spacing } from './theme'

/** A heading above a card. Each child is one row of the card. */
export function CardSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section" color="muted">
        {title}
      </Text>
      <Card>{children}</Card>
    </View>
  )
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginBottom: spacing.sm } })
