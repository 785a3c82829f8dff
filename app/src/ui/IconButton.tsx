import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { Icon } from './Icon'
import { createStyleHook, MIN_TOUCH_SIZE, radii, type ColorName } from './theme'
import { Touchable, type TouchableProps } from './Touchable'

export interface IconButtonProps extends TouchableProps {
  icon: LucideIcon
  label: string
  color?: ColorName
  variant?: 'outline' | 'plain' | 'onPhoto'
}

export function IconButton({
  icon,
  label,
  color,
  variant = 'outline',
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon icon={icon} color={variant === 'onPhoto' ? 'onPhoto' : color} />
    </Touchable>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outline: { backgroundColor: colors.surface, borderColor: colors.line, borderWidth: 1 },
  plain: {},
  onPhoto: { backgroundColor: colors.photoOverlay },
}))
