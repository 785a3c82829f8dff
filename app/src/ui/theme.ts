import type { MemoryKind } from '@memory-companion/domain/memory'
import { StyleSheet, useColorScheme, type TextStyle } from 'react-native'

const lightColors = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  ink: '#1F1D1A',
  muted: '#67625A',
  line: '#E7E1D7',
  accent: '#1F6B5C',
  onAccent: '#FFFFFF',
  softAccent: '#E1EFE9',
  danger: '#B3372A',
  softDanger: '#FAE6E2',
  notice: '#F8EACB',
  scrim: 'rgba(0, 0, 0, 0.45)',
  photoBackground: '#000000',
  photoOverlay: 'rgba(43, 41, 38, 0.85)',
  onPhoto: '#FFFFFF',
}

export type ColorName = keyof typeof lightColors

interface Theme {
  isDark: boolean
  colors: Record<ColorName, string>
  tints: Record<MemoryKind, string>
}

const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: {
    storedItem: '#F8EACB',
    detail: '#E3E8F7',
    note: '#F1EADF',
    place: '#E1EFE9',
    product: '#F9E3DA',
    photo: '#E2EDF1',
    other: '#EEE5F3',
  },
}

const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    background: '#151412',
    surface: '#211F1C',
    ink: '#F3EFE8',
    muted: '#ABA59A',
    line: '#35322D',
    accent: '#7CCBB6',
    onAccent: '#10241F',
    softAccent: '#1D332D',
    danger: '#F2948A',
    softDanger: '#3B211E',
    notice: '#3A3019',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tints: {
    storedItem: '#3A3019',
    detail: '#232A40',
    note: '#2E2A24',
    place: '#1D332D',
    product: '#3C2820',
    photo: '#1E3038',
    other: '#31263A',
  },
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export const radii = { sm: 12, md: 16, lg: 24, pill: 999 } as const
export const MIN_TOUCH_SIZE = 44
/** Forms and running text are centered at this width in a wide window. */
export const MAX_CONTENT_WIDTH = 720
/** From this window width, the tabs become a side rail. */
export const WIDE_LAYOUT_MIN_WIDTH = 840

export const typography = {
  display: { fontFamily: 'Newsreader_500Medium', fontSize: 32, lineHeight: 40 },
  quote: { fontFamily: 'Newsreader_500Medium', fontSize: 24, lineHeight: 30 },
  quoteSmall: { fontFamily: 'Newsreader_500Medium', fontSize: 20, lineHeight: 24 },
  title: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 24 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20 },
  section: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme
}

/** Builds a style sheet once for each theme, and returns a hook that selects the active one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme))
  const darkStyles = StyleSheet.create(buildStyles(darkTheme))
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
