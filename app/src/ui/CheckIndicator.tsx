import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { Icon } from './Icon'

/** The visible state of a checkbox or a radio button. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      icon={isChecked ? CircleCheck : Circle}
      color={isChecked ? 'accent' : 'muted'}
      size={24}
    />
  )
}
