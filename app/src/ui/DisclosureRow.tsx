import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { Icon } from './Icon'
import { ListRow, type ListRowProps } from './ListRow'

/** A row that opens a screen, a sheet or a dialog. */
export function DisclosureRow(props: Omit<ListRowProps, 'trailing'>): ReactElement {
  return <ListRow {...props} trailing={<Icon icon={ChevronRight} color="muted" />} />
}
