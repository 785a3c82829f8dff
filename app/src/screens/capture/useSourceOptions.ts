import type { LucideIcon } from 'lucide-react-native'
import Camera from 'lucide-react-native/icons/camera'
import Image from 'lucide-react-native/icons/image'
import Type from 'lucide-react-native/icons/type'
import { useTranslation } from 'react-i18next'
import type { PhotoSource } from '../../device/photos'

export type CaptureSource = PhotoSource | 'text'

export function useSourceOptions(): { value: CaptureSource; label: string; icon: LucideIcon }[] {
  const { t } = useTranslation()
  return [
    { value: 'camera', label: t('capture.camera'), icon: Camera },
    { value: 'gallery', label: t('capture.gallery'), icon: Image },
    { value: 'text', label: t('memoryLabel.field.text'), icon: Type },
  ]
}
