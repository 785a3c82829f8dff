import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Keyboard from 'lucide-react-native/icons/keyboard'
import { useContext, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import { OpenShortcutsContext } from './OpenShortcutsContext'

export function ShortcutsRow(): ReactElement | null {
  const { t } = useTranslation()
  const openShortcuts = useContext(OpenShortcutsContext)
  if (!openShortcuts) return null
  return (
    <ListRow
      icon={Keyboard}
      label={t('web.shortcutsTitle')}
      trailing={<Icon icon={ChevronRight} color="muted" />}
      onPress={openShortcuts}
    />
  )
}
