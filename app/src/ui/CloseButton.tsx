import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { navigateBack } from '../shell/navigateBack'
import { IconButton } from './IconButton'

/** Closes the current screen. */
export function CloseButton(): ReactElement {
  const { t } = useTranslation()
  return <IconButton icon={X} label={t('common.close')} onPress={navigateBack} />
}
