import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

interface OptionSheetProps<Value> extends PropsWithChildren {
  title: string
  options: { value: Value; label: string; icon?: LucideIcon }[]
  selectedValue: Value
  onSelect: (value: Value) => void
  onClose: () => void
}

/** A sheet that selects one option and then closes. `children` follow the options. */
export function OptionSheet<Value extends string | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label, icon }) => (
          <ListRow
            key={String(value)}
            role="radio"
            aria-checked={value === selectedValue}
            label={label}
            icon={icon}
            trailing={value === selectedValue && <Icon icon={Check} color="accent" />}
            onPress={() => {
              onClose()
              onSelect(value)
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  )
}
