import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

export interface SheetAction {
  label: string
  icon: LucideIcon
  isDestructive?: boolean
  onPress: () => void
}

interface ActionSheetProps {
  title: string
  actions: SheetAction[]
  onClose: () => void
}

/** A sheet that closes and then runs the selected action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions.map(({ onPress, ...rowProps }) => (
        <ListRow
          key={rowProps.label}
          {...rowProps}
          onPress={() => {
            onClose()
            onPress()
          }}
        />
      ))}
    </Sheet>
  )
}
