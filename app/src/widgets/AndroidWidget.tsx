import type { ReactElement } from 'react'
import { FlexWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget'
import { radii, spacing, typography } from '../ui/theme'
import { buildTileIconSvg } from './buildTileIconSvg'
import type { WidgetContent, WidgetTile } from './widgetContent'

const ICON_SIZE = 22

/** The widget library calls these components as plain functions, so they cannot use hooks. */
export function AndroidWidget({ backgroundColor, tiles }: WidgetContent): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        padding: spacing.xs,
        borderRadius: radii.lg,
        backgroundColor: backgroundColor as HexColor,
      }}
    >
      {tiles.map((tile) => (
        <Tile key={tile.id} tile={tile} />
      ))}
    </FlexWidget>
  )
}

function Tile({ tile }: { tile: WidgetTile }): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: tile.url }}
      accessibilityLabel={tile.label}
      style={{
        // With a zero width, LinearLayout gives both tiles the same share whatever their labels.
        width: 0,
        flex: 1,
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        margin: spacing.xs,
        borderRadius: radii.md,
        backgroundColor: tile.backgroundColor as HexColor,
      }}
    >
      <SvgWidget
        svg={buildTileIconSvg(tile)}
        style={{ width: ICON_SIZE, height: ICON_SIZE, marginRight: spacing.sm }}
      />
      <TextWidget
        text={tile.label}
        maxLines={1}
        truncate="END"
        style={{
          fontFamily: typography.quoteSmall.fontFamily,
          fontSize: 18,
          color: tile.color as HexColor,
        }}
      />
    </FlexWidget>
  )
}
