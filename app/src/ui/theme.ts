import { createContext, useContext } from 'react'
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native'
import { darkTheme, lightTheme, type Theme } from './palette'

export type ColorName = keyof Theme['colors']

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export const radii = { sm: 12, md: 16, lg: 24, pill: 999 } as const
export const MIN_TOUCH_SIZE = 44
/** Forms and running text are centered at this width in a wide window. */
export const MAX_CONTENT_WIDTH = 720
/** From this window width, the tabs become a side rail. */
export const WIDE_LAYOUT_MIN_WIDTH = 840

/** Centers content at `MAX_CONTENT_WIDTH`. It goes inside a scroll view, whose margins then scroll too. */
export const columnStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} satisfies ViewStyle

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

export const ThemeContext = createContext<Theme>(lightTheme)

export function useTheme(): Theme {
  return useContext(ThemeContext)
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
