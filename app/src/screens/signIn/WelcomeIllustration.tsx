import type { MemoryKind } from '@memory-companion/domain/memory'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { KIND_ICONS } from '../../memories/kindIcons'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { radii, spacing, useTheme } from '../../ui/theme'
import { QuestionBubble } from '../ask/QuestionBubble'

/** Two example memories and a question about one of them. Decorative. */
export function WelcomeIllustration(): ReactElement {
  const { t } = useTranslation()
  return (
    <View aria-hidden>
      <View style={styles.tiles}>
        <ExampleTile kind="storedItem" text={t('signIn.exampleItem')} style={styles.leftTile} />
        <ExampleTile kind="place" text={t('signIn.examplePlace')} style={styles.rightTile} />
      </View>
      <View style={styles.question}>
        <QuestionBubble text={t('signIn.exampleQuestion')} />
      </View>
    </View>
  )
}

interface ExampleTileProps {
  kind: MemoryKind
  text: string
  style: ViewStyle
}

function ExampleTile({ kind, text, style }: ExampleTileProps): ReactElement {
  const { tints } = useTheme()
  return (
    <View style={[styles.tile, { backgroundColor: tints[kind] }, style]}>
      <Icon icon={KIND_ICONS[kind]} />
      <Text variant="quoteSmall">{text}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', alignItems: 'flex-start' },
  tile: {
    width: 138,
    minHeight: 168,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
  },
  leftTile: { transform: [{ rotate: '-5deg' }] },
  rightTile: { marginTop: spacing.lg, transform: [{ rotate: '5deg' }] },
  question: { alignSelf: 'center', marginTop: -spacing.xxl },
})
