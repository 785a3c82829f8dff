import type { PropsWithChildren, ReactElement } from 'react'
import { useColorScheme } from 'react-native'
import { darkTheme, lightTheme } from './palette'
import { ThemeContext } from './theme'

/** Subscribes to the system's color scheme once, instead of once for every text and icon. */
export function SystemThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
  return <ThemeContext value={theme}>{children}</ThemeContext>
}
