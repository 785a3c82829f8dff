import type { MemoryKind } from '@memory-companion/domain/memory'
import type { LucideIcon } from 'lucide-react-native'
import Archive from 'lucide-react-native/icons/archive'
import Bookmark from 'lucide-react-native/icons/bookmark'
import Hash from 'lucide-react-native/icons/hash'
import Image from 'lucide-react-native/icons/image'
import MapPin from 'lucide-react-native/icons/map-pin'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import StickyNote from 'lucide-react-native/icons/sticky-note'

export const KIND_ICONS: Record<MemoryKind, LucideIcon> = {
  photo: Image,
  storedItem: Archive,
  note: StickyNote,
  place: MapPin,
  product: ShoppingBag,
  detail: Hash,
  other: Bookmark,
}
