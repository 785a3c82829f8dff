import type { WidgetTile } from './widgetContent'

const PATH_BY_TILE_ID = {
  capture: 'M5 12h14M12 5v14',
  memories: 'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h6v6h-6z',
}

/** An Android widget cannot render React Native components, so its icons are SVG documents. */
export function buildTileIconSvg({ id, color }: WidgetTile): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 24 24">
    <path d="${PATH_BY_TILE_ID[id]}" fill="none" stroke="${color}" stroke-width="2"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`
}
