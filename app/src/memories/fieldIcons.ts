import Folder from 'lucide-react-native/icons/folder'
import Hash from 'lucide-react-native/icons/hash'
import Lock from 'lucide-react-native/icons/lock'
import MapPin from 'lucide-react-native/icons/map-pin'
import Shapes from 'lucide-react-native/icons/shapes'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import User from 'lucide-react-native/icons/user'

export const FIELD_ICONS = {
  personName: User,
  placeName: MapPin,
  note: StickyNote,
  detail: Hash,
  kind: Shapes,
  collection: Folder,
  keepFromAi: Lock,
}
