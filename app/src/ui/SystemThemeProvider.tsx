import type { PropsWithChildren, ReactElement } from 'react'
import { darkTheme, lightTheme } from './palette'
import { ThemeContext } from './theme'
import { useSystemColorScheme } from './useSystemColorScheme'

/** Subscribes to the system's color scheme once, instead of once for every text and icon. */
export function SystemThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useSystemColorScheme() === 'dark' ? darkTheme : lightTheme
  return <ThemeContext value={theme}>{children}</ThemeContext>
}
