import Bell from 'lucide-react-native/icons/bell'
import Folder from 'lucide-react-native/icons/folder'
import House from 'lucide-react-native/icons/house'
import Search from 'lucide-react-native/icons/search'

/** Keyed by route name. */
export const TABS = {
  index: { path: '/', icon: House, labelKey: 'shell.home' },
  search: { path: '/search', icon: Search, labelKey: 'shell.search' },
  reminders: { path: '/reminders', icon: Bell, labelKey: 'shell.reminders' },
  collections: { path: '/collections', icon: Folder, labelKey: 'shell.collections' },
} as const

export type TabName = keyof typeof TABS
