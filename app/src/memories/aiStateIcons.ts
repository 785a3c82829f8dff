import type { AiState } from '@memory-companion/domain/memory'
import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Sparkles from 'lucide-react-native/icons/sparkles'

export const AI_STATE_ICONS: Record<AiState, LucideIcon> = {
  pending: Clock,
  uploading: CloudUpload,
  processing: Sparkles,
  done: Sparkles,
  failed: CircleAlert,
}
