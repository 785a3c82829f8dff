export type ColorScheme = 'light' | 'dark'

/** A tap target of a rendered widget. */
export interface RenderedTile {
  label: string
  url: string
  backgroundColor: string
}
