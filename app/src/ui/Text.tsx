import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { typography, useTheme, type ColorName } from './theme'

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography
  color?: ColorName
}

export function Text({
  variant = 'body',
  color = 'ink',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme()
  return <NativeText style={[typography[variant], { color: colors[color] }, style]} {...props} />
}
