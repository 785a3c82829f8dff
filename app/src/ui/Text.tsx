import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { createStyleHook, typography, type ColorName } from './theme'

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
  const colorStyles = useColorStyles()
  return <NativeText style={[variantStyles[variant], colorStyles[color], style]} {...props} />
}

const variantStyles = StyleSheet.create(typography)
const useColorStyles = createStyleHook(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
)
