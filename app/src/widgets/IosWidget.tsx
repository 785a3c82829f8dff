import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui'
import {
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { ReactElement } from 'react'
import type { WidgetContentByScheme, WidgetTile } from './widgetContent'

/**
 * Babel turns this function into a string that the widget extension evaluates. It can reference
 * only its parameters and the exports of `@expo/ui/swift-ui`, under their original names.
 */
export function IosWidget(
  props: Partial<WidgetContentByScheme>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget'
  const symbolNames = { capture: 'plus', memories: 'square.grid.2x2' } as const
  // `props` is empty in WidgetKit's placeholder.
  const content = environment.colorScheme === 'dark' ? props.dark : props.light
  // These modes draw all opaque content in one color, which would hide the text on a filled tile.
  const isMonochrome =
    environment.widgetRenderingMode === 'accented' || environment.widgetRenderingMode === 'vibrant'

  function renderTile(tile: WidgetTile): ReactElement {
    const color = isMonochrome ? '#FFFFFF' : tile.color
    const backgroundColor = isMonochrome ? '#FFFFFF26' : tile.backgroundColor
    return (
      <Link key={tile.id} destination={tile.url} modifiers={[accessibilityLabel(tile.label)]}>
        <VStack
          alignment="leading"
          spacing={2}
          modifiers={[
            lineLimit(1),
            minimumScaleFactor(0.6),
            foregroundStyle(color),
            padding({ all: 16 }),
            frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
            background(backgroundColor, shapes.containerRelativeShape()),
          ]}
        >
          <Image systemName={symbolNames[tile.id]} size={24} />
          <Spacer />
          <Text modifiers={[font({ textStyle: 'title2', design: 'serif', weight: 'medium' })]}>
            {tile.label}
          </Text>
          <Text modifiers={[font({ textStyle: 'caption' })]}>{tile.hint}</Text>
        </VStack>
      </Link>
    )
  }

  return (
    <HStack
      spacing={8}
      modifiers={[
        padding({ all: 8 }),
        containerBackground(content?.backgroundColor ?? 'clear', 'widget'),
      ]}
    >
      {content?.tiles.map(renderTile)}
    </HStack>
  )
}
