import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme, type ColorName } from './theme'

interface IconProps {
  /** Import each icon from `lucide-react-native/icons/*`: the package root bundles all of them. */
  icon: LucideIcon
  color?: ColorName
  size?: number
}

/** A decorative icon. The enclosing control carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'ink',
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  )
})
